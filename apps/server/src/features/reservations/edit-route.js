import { idempotencyHeaders, writeOnce } from '../../http/idempotency.js';
import { idParams } from '../../http/schemas.js';
import { sendDueRefunds } from '../payments/refunds.js';
import { findReservation, lockReservation } from './queries.js';
import { reservationSchema } from './schemas.js';

const hasUnsentRefund = ({ payments }) =>
  payments.some(({ refunds }) => refunds.some(({ status }) => status === 'pending'));

/**
 * The options of a route that edits one reservation: it is locked, edited once per request key,
 * and sent back after any refund that the edit ordered has gone to the gateway.
 * @param {object} route
 * @param {z.ZodType} [route.body]
 * @param {boolean} [route.anyOwner] for staff; `edit` must then check the venue
 * @param {(trx, locked: object, request) => Promise<unknown>} route.edit
 */
export const editRoute = (ctx, { body, anyOwner = false, edit }) => ({
  schema: {
    params: idParams,
    headers: idempotencyHeaders,
    ...(body && { body }),
    response: { 200: reservationSchema },
  },
  handler(request) {
    const { id } = request.params;
    return writeOnce(
      ctx,
      request,
      async (trx) => {
        const locked = await lockReservation(ctx, trx, id, anyOwner ? undefined : request.user.id);
        await edit(trx, locked, request);
        return findReservation(trx, id, locked.now);
      },
      async (edited) => {
        if (!hasUnsentRefund(edited)) return edited;
        await sendDueRefunds(ctx, [id]);
        return findReservation(ctx.db, id, ctx.clock.now());
      },
    );
  },
});
