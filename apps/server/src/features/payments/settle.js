import { lockAttempt, objectionTo } from './payable.js';
import { refund, sendDueRefunds } from './refunds.js';

/** Takes back the extra time that this attempt's capture gave to its hold. */
async function endGrace(trx, { payable, due, attempt }) {
  const inCapture = attempt.status === 'pending' && attempt.captureStartedAt;
  if (inCapture && due.hold?.id === attempt.holdId) {
    await payable.keep(trx, due.hold, due.hold.expiresAt);
  }
}

/**
 * Ends a pending attempt with no money taken. Its hold stays for a retry.
 * @param {object} locked from `lockAttempt`
 */
async function failAttempt(trx, locked, failureReason) {
  await trx
    .updateTable('payments')
    .set({ status: 'failed', failureReason })
    .where('id', '=', locked.attempt.id)
    .execute();
  await endGrace(trx, locked);
}

function reasonToReturn({ due, attempt, now }, amountKRW) {
  if (amountKRW !== attempt.amountKRW) return 'wrong_amount';
  const objection = objectionTo(attempt, due, now);
  return objection === 'nothing_due' ? 'duplicate' : objection;
}

/** Records money that arrived, then keeps it for its hold or orders all of it back. */
async function takeIn(trx, locked, { amountKRW, providerRef }) {
  const { payable, due, attempt, now } = locked;
  const failureReason = reasonToReturn(locked, amountKRW);
  await trx
    .updateTable('payments')
    .set({ status: 'paid', chargedKRW: amountKRW, providerRef, paidAt: now, failureReason })
    .where('id', '=', attempt.id)
    .execute();
  await trx
    .insertInto('ledger')
    .values({ at: now, venueId: attempt.venueId, paymentId: attempt.id, amountKRW })
    .execute();

  if (!failureReason) {
    await payable.fulfil(trx, due.hold, attempt.id);
    return { refunding: false };
  }
  await refund(trx, attempt.id, amountKRW, { reason: failureReason, now });
  await endGrace(trx, locked);
  return { refunding: true };
}

/**
 * The one step in which an attempt ends, whether the app's confirm, the gateway's notice or the
 * sweep learned its outcome. Safe to repeat and to race.
 * @param {{id: string, purpose: string, refId: string}} payment
 * @param {{state: string}} outcome from `askGateway`
 */
export async function settle(ctx, payment, outcome) {
  if (outcome.state !== 'charged' && outcome.state !== 'failed') return;

  const { refunding } = await ctx.db.transaction().execute(async (trx) => {
    const locked = await lockAttempt(ctx, trx, payment);
    const { due, attempt, now } = locked;
    // A failed attempt can still be charged late, so the test is for money and not for status.
    if (outcome.state === 'charged' && attempt.chargedKRW === 0) {
      return takeIn(trx, locked, outcome);
    }
    if (outcome.state === 'failed' && attempt.status === 'pending') {
      const whyVoided = outcome.reason === 'voided' && objectionTo(attempt, due, now);
      await failAttempt(trx, locked, whyVoided || outcome.reason);
    }
    return { refunding: false };
  });
  if (refunding) await sendDueRefunds(ctx, [payment.refId]);
}
