import { notFound } from '../../http/errors.js';

/**
 * What a feature registers in `ctx.payables`, under its purpose, to take payments. Payments know
 * nothing else about the thing that is paid for.
 * @typedef {object} Payable
 * @property {(trx, refId: string) => Promise<Due>} lock takes the lock under which the thing
 *   changes, then says what is due; throws `notFound` for an unknown id
 * @property {(trx, hold: Hold, until: Date) => Promise<void>} keep moves the hold's `heldUntil`
 * @property {(trx, hold: Hold, paymentId: string) => Promise<void>} fulfil grants what was held
 *
 * @typedef {object} Due
 * @property {string} userId who may pay
 * @property {string | null} venueId whose income it is
 * @property {string} title what a statement calls it
 * @property {string} termsVersion the refund terms that paying agrees to
 * @property {Hold | null} hold the unpaid hold as stored, even if its time has passed
 * @property {boolean} lapsed with no hold: whether the last one ended unpaid
 *
 * @typedef {object} Hold
 * @property {string} id new for each hold, so that an old attempt cannot pay for a later one
 * @property {number} amountKRW
 * @property {Date} expiresAt the last moment to start paying
 * @property {Date} heldUntil `expiresAt`, or later while a capture is unresolved
 * @property {string} [obstacle] an error code, if it can no longer be granted
 */

/** Locks an attempt's subject and then the attempt, in the order that every writer keeps. */
export async function lockAttempt({ payables, clock }, trx, { id, purpose, refId }) {
  const payable = payables.get(purpose);
  const due = await payable.lock(trx, refId);
  const attempt = await trx
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('payment'));
  // Read after the wait for the locks, or a hold could be judged by a time that has passed.
  return { payable, due, attempt, now: clock.now() };
}

/**
 * Why an attempt may not pay for what is due now, or null if it may. The same check runs when an
 * attempt is made, just before capture, and when money arrives.
 * @param {{holdId?: string, amountKRW: number, captureStartedAt?: Date}} attempt
 * @param {Due} due
 */
export function objectionTo(attempt, { hold, lapsed }, now) {
  if (!hold) return lapsed ? 'hold_expired' : 'nothing_due';
  if (attempt.holdId && attempt.holdId !== hold.id) return 'hold_expired';
  if (now >= (attempt.captureStartedAt ? hold.heldUntil : hold.expiresAt)) return 'hold_expired';
  if (hold.obstacle) return hold.obstacle;
  return attempt.amountKRW === hold.amountKRW ? null : 'amount_changed';
}
