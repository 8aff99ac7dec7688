import assert from 'node:assert/strict';
import { bodyOf } from './server.js';

/**
 * What the gateway's own book says was charged and refunded for a reservation or entry, after
 * asserting that our ledger says the same.
 * @returns {Promise<{charged: number, refunded: number}>}
 */
export async function moneyMoved({ db, stranger }, { id: refId }) {
  const payments = await db
    .selectFrom('payments')
    .select('id')
    .where('refId', '=', refId)
    .execute();
  const isOurs = (line) => payments.some(({ id }) => id === line.paymentId);

  const book = { charged: 0, refunded: 0 };
  for (const line of bodyOf(await stranger.get('/demo/gateway')).items.filter(isOurs)) {
    book.charged += line.chargedKRW;
    book.refunded += line.refundedKRW;
  }
  const ledger = { charged: 0, refunded: 0 };
  for (const { amountKRW } of (await db.selectFrom('ledger').selectAll().execute()).filter(
    isOurs,
  )) {
    ledger[amountKRW > 0 ? 'charged' : 'refunded'] += Math.abs(amountKRW);
  }
  assert.deepEqual(ledger, book, 'the ledger differs from the gateway’s book');
  return book;
}

/** Has the gateway take an attempt's money by itself and notify the server. */
export const gatewayCharges = async ({ stranger }, payment, amountKRW) =>
  bodyOf(await stranger.post('/demo/gateway/charge', { paymentId: payment.id, amountKRW }));
