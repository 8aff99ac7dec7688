import { z } from 'zod';
import { date, id, text } from './fields.js';

export const USER_ROLES = ['player', 'staff', 'admin'];

export const searchText = text(254);

export const roleInput = z.object({
  role: z.enum(USER_ROLES),
  venueIds: z.array(id).max(1000).default([]),
});

export const holidayInput = z.object({ date, name: text(60) });

/** Korean dates, both included, at one venue or at all that the reader may see. */
export const ledgerFilter = z
  .object({ from: date, to: date, venueId: id.optional() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'must not be before from',
    params: { problem: 'before_start' },
  });
