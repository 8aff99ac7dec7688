import { z } from 'zod';
import { timestamp } from '../../http/schemas.js';
import { purpose } from '../payments/schemas.js';
import { blockSchema, reservationSchema } from '../reservations/schemas.js';
import { venueSchema } from '../venues/schemas.js';

const nickname = z.string().nullable().describe('Null once the account is deleted.');

export const bookingSchema = reservationSchema.extend({ nickname });

export const bookingRecordSchema = bookingSchema.extend({
  cancelledBy: z.object({ id: z.string(), name: nickname }).nullable(),
  changes: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['pending', 'applied', 'expired', 'dropped']),
      fromBayName: z.string(),
      fromStart: timestamp,
      fromDurationMin: z.int(),
      fromPlayers: z.int(),
      bayName: z.string(),
      start: timestamp,
      durationMin: z.int(),
      players: z.int(),
      differenceKRW: z.int(),
      createdAt: timestamp,
    }),
  ),
});

export const daySchema = z.object({
  date: z.string(),
  reservations: z.array(bookingSchema),
  blocks: z.array(blockSchema.extend({ bayName: z.string() })),
});

export const venueListingSchema = venueSchema.pick({
  id: true,
  name: true,
  address: true,
  phone: true,
  archived: true,
});

export const editableVenueSchema = venueSchema.extend({
  version: z.string().describe('Send it back with an edit, so that no other edit is overwritten.'),
});

const paymentFields = {
  paymentId: z.string(),
  purpose,
  refId: z.string(),
  title: z.string(),
  code: z.string().nullable(),
  nickname,
  venueId: z.string().nullable(),
  venueName: z.string().nullable().describe('Null for a national tournament.'),
};

export const ledgerLineSchema = z.object({
  ...paymentFields,
  id: z.int(),
  at: timestamp,
  amountKRW: z.int().describe('A charge is positive and a refund negative.'),
  reason: z.string().nullable().describe('Why a refund was made.'),
});

export const stuckRefundSchema = z.object({
  ...paymentFields,
  id: z.string(),
  amountKRW: z.int(),
  reason: z.string(),
  attempts: z.int(),
  createdAt: timestamp,
  nextAttemptAt: timestamp,
});

const sums = z.object({ chargedKRW: z.int(), refundedKRW: z.int(), netKRW: z.int() });

export const ledgerTotalsSchema = z.object({
  total: sums,
  byVenue: z.array(
    sums.extend({ venueId: paymentFields.venueId, venueName: paymentFields.venueName }),
  ),
  byDate: z.array(sums.extend({ date: z.string() })),
});
