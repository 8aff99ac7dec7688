import { z } from 'zod';
import { timestamp } from '../../http/schemas.js';

const optional = z.string().nullable();

export const courseSchema = z.object({
  id: z.string(),
  name: z.string(),
  holes: z.int(),
  pars: z.array(z.int()),
  hasRounds: z.boolean(),
});

export const roundSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  courseId: z.string(),
  courseName: z.string(),
  reservationId: optional,
  tournamentId: optional,
  playedAt: timestamp,
  holes: z.int(),
  pars: z.array(z.int()),
  complete: z.boolean(),
  verified: z.boolean(),
  unverifiedReason: optional,
  review: optional,
  updatedAt: timestamp,
  syncState: z.literal('synced'),
  players: z.array(
    z.object({
      id: z.string(),
      roundId: z.string(),
      userId: optional,
      nickname: optional,
      guestName: optional,
      strokes: z.array(z.int().nullable()),
      total: z.int(),
      toPar: z.int(),
    }),
  ),
});

export const averageSchema = z.object({ rounds: z.int(), toParPerNine: z.number().nullable() });

export const companionSchema = z.object({ id: z.string(), nickname: z.string() });
