import { sql } from 'kysely';
import pMap from 'p-map';
import { totalOf } from '@screen-park-golf/domain/pricing';
import { GATEWAY_CONCURRENCY, callGateway } from './gateway-calls.js';

const FIRST_RETRY_MS = 30_000;
const SLOWEST_RETRY_MS = 240_000;

/** What is left of a payment once its refunds, done or in flight, are taken off. */
const keptOf = (payment) => payment.chargedKRW - payment.refundOrderedKRW;

/** @param {object[]} payments the rows of one reservation or entry */
export const netPaid = (payments) => totalOf(payments.map(keptOf));

/** @param {{payments: object[]}} purchase a reservation or entry, its payments with their refunds */
export const hasUnsentRefund = ({ payments }) =>
  payments.some(({ refunds }) => refunds.some(({ status }) => status === 'pending'));

/**
 * Orders a refund, in the transaction that decides it. The database refuses one that would pass
 * the charge. Call `sendDueRefunds` after the commit; if that never happens, the sweep sends it.
 * @param {{reason: string, now: Date}} decision
 */
export const refund = (trx, paymentId, amountKRW, { reason, now }) =>
  trx
    .insertInto('refunds')
    .values({ paymentId, amountKRW, reason, createdAt: now, nextAttemptAt: now })
    .execute();

/**
 * Orders an amount back from several payments, newest first.
 * @param {object[]} payments rows in the order made, read under their subject's lock
 */
export async function refundNewestFirst(trx, payments, amountKRW, decision) {
  let owedKRW = amountKRW;
  for (const payment of payments.toReversed()) {
    const partKRW = Math.min(owedKRW, keptOf(payment));
    if (partKRW > 0) await refund(trx, payment.id, partKRW, decision);
    owedKRW -= partKRW;
  }
  if (owedKRW > 0) throw new Error(`A refund of ${amountKRW} won is more than was paid.`);
}

/** Books the next try before this one is made, so that one process sends and a crash only delays. */
async function claim({ db, clock }, { id, attempts }) {
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** attempts, SLOWEST_RETRY_MS);
  const { numUpdatedRows } = await db
    .updateTable('refunds')
    .set({ attempts: attempts + 1, nextAttemptAt: new Date(+clock.now() + waitMs) })
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

function markDone({ db, clock }, { id, paymentId, venueId, amountKRW }) {
  return db.transaction().execute(async (trx) => {
    const now = clock.now();
    const { numUpdatedRows } = await trx
      .updateTable('refunds')
      .set({ status: 'done', doneAt: now })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await trx
      .updateTable('payments')
      .set({
        refundedKRW: sql`refunded_krw + ${amountKRW}`,
        status: sql`case when refunded_krw + ${amountKRW} = charged_krw
          then 'refunded' else 'partially_refunded' end`,
      })
      .where('id', '=', paymentId)
      .execute();
    await trx
      .insertInto('ledger')
      .values({ at: now, venueId, paymentId, refundId: id, amountKRW: -amountKRW })
      .execute();
  });
}

async function send(ctx, due) {
  if (!(await claim(ctx, due))) return;
  const { id, paymentId, providerRef, amountKRW } = due;
  try {
    await callGateway(ctx, 'refund', paymentId, { providerRef, refundKey: id, amountKRW });
  } catch (err) {
    ctx.log.warn({ err, refundId: id }, 'refund not confirmed; it will be retried');
    return;
  }
  await markDone(ctx, due);
}

/**
 * Sends the refunds that are due, each under its own id as key, so that a repeat pays nothing more.
 * @param {string[]} [refIds] only those of these reservations or entries
 */
export async function sendDueRefunds(ctx, refIds) {
  const due = await ctx.db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select(['refunds.id', 'refunds.amountKRW', 'paymentId', 'attempts', 'providerRef', 'venueId'])
    .where('refunds.status', '=', sql.lit('pending'))
    .where('nextAttemptAt', '<=', ctx.clock.now())
    .$if(Boolean(refIds), (query) => query.where('refId', '=', sql`any(${refIds})`))
    .orderBy('refunds.seq')
    .execute();
  await pMap(due, (one) => send(ctx, one), {
    concurrency: GATEWAY_CONCURRENCY,
    stopOnError: false,
  });
}
