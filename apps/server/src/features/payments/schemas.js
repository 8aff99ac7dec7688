import { z } from 'zod';
import { id, text, won } from '@screen-park-golf/domain/schemas/fields';
import { timestamp } from '../../http/schemas.js';

export const purpose = z.enum(['reservation', 'tournament']);

export const paymentInput = z.object({
  purpose,
  refId: id,
  amountKRW: won(),
  termsVersion: text(40).optional(),
});

export const proofInput = z.record(
  z.string().max(100),
  z.union([z.string().max(4000), z.number(), z.boolean(), z.null()]),
);

const refundSchema = z.object({
  id: z.string(),
  amountKRW: z.int(),
  reason: z.string(),
  status: z.enum(['pending', 'done']),
  createdAt: timestamp,
  doneAt: timestamp.nullable(),
});

export const paymentSchema = z.object({
  id: z.string(),
  userId: z.string(),
  venueId: z.string().nullable(),
  purpose,
  refId: z.string(),
  title: z.string(),
  amountKRW: z.int(),
  status: z.enum(['pending', 'paid', 'failed', 'refunded', 'partially_refunded']),
  failureReason: z
    .string()
    .nullable()
    .describe('Why it bought nothing. If money arrived all the same, all of it is refunded.'),
  providerRef: z.string().nullable(),
  chargedKRW: z.int(),
  refundedKRW: z.int(),
  refunds: z.array(refundSchema),
  termsVersion: z.string(),
  createdAt: timestamp.describe('Also when the refund terms were agreed to.'),
  captureStartedAt: timestamp.nullable(),
  paidAt: timestamp.nullable(),
});

export const preparedPaymentSchema = paymentSchema.extend({
  checkout: z.looseObject({}).describe("What the gateway's own payment screen needs."),
});
