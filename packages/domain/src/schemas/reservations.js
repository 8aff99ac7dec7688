import { z } from 'zod';
import { DURATIONS_MIN, MAX_PLAYERS } from '../booking.js';
import { BLOCK_MIN } from '../pricing.js';
import { DAY_MINUTES } from '../time.js';
import { id, instant, optionalText, text, won, wonDifference } from './fields.js';

export const holdInput = z.object({
  bayId: id,
  start: instant,
  durationMin: z.literal(DURATIONS_MIN),
  players: z.int().min(1).max(MAX_PLAYERS),
});

export const changeInput = holdInput
  .partial()
  .extend({ expectedDifferenceKRW: wonDifference.optional() });

export const cancelInput = z.object({ expectedRefundKRW: won().optional() });

export const staffCancelInput = z.object({ reason: text(200) });

export const blockInput = z.object({
  bayId: id,
  start: instant,
  durationMin: z.int().min(BLOCK_MIN).max(DAY_MINUTES).multipleOf(BLOCK_MIN),
  note: optionalText(200),
});
