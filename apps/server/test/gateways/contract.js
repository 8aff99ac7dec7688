import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

const AMOUNT_KRW = 18_000;

/**
 * The tests that every gateway module must pass; docs/gateways.md shows how to run them.
 * @param {object} sandbox
 * @param {() => import('../../src/gateways/index.js').Gateway} sandbox.gateway
 * @param {(checkout: object) => Promise<object>} sandbox.approve acts as a payer; gives the proof
 * @param {(checkout: object) => Promise<object>} sandbox.decline the same, with a refused card
 * @param {(orderId: string) => Promise<number>} sandbox.balanceOf charges less refunds, in the
 *   gateway's own records
 * @param {(orderId: string) => Promise<{headers: object, body: string}>} sandbox.noticeFor
 */
export function gatewayContract({ gateway, approve, decline, balanceOf, noticeFor }) {
  const call = (name, details) =>
    gateway()[name]({ ...details, signal: AbortSignal.timeout(10_000) });

  async function prepared(payer = approve) {
    const order = { orderId: randomUUID().replaceAll('-', ''), amountKRW: AMOUNT_KRW };
    await call('prepare', { ...order, title: '시험점' });
    const checkout = await call('prepare', { ...order, title: '시험점' });
    return { ...order, proof: await payer(checkout) };
  }

  async function charged() {
    const order = await prepared();
    const outcome = await call('confirm', order);
    const refund = (refundKey, amountKRW) =>
      call('refund', { ...order, providerRef: outcome.providerRef, refundKey, amountKRW });
    return { order, outcome, refund };
  }

  test('preparing, even twice, moves no money', async () => {
    const order = await prepared();
    assert.deepEqual(await call('lookUp', order), { state: 'open' });
    assert.equal(await balanceOf(order.orderId), 0);
  });

  test('confirming charges the amount once, however often', async () => {
    const { order, outcome } = await charged();
    assert.deepEqual([outcome.state, outcome.amountKRW], ['charged', AMOUNT_KRW]);
    assert.equal(typeof outcome.providerRef, 'string');
    assert.deepEqual(await call('confirm', order), outcome);
    assert.deepEqual(await call('lookUp', order), outcome);
    assert.equal(await balanceOf(order.orderId), AMOUNT_KRW);
  });

  test('a refused card is an outcome, not an error', async () => {
    const order = await prepared(decline);
    assert.deepEqual(await call('confirm', order), { state: 'failed', reason: 'declined' });
    assert.equal(await balanceOf(order.orderId), 0);
  });

  test('a voided order can no longer be charged', async () => {
    const order = await prepared();
    assert.deepEqual(await call('void', order), { state: 'failed', reason: 'voided' });
    assert.equal((await call('void', order)).state, 'failed');
    assert.equal((await call('confirm', order)).state, 'failed');
    assert.equal(await balanceOf(order.orderId), 0);
  });

  test('voiding a charged order reports the charge and leaves it', async () => {
    const { order, outcome } = await charged();
    assert.deepEqual(await call('void', order), outcome);
    assert.equal(await balanceOf(order.orderId), AMOUNT_KRW);
  });

  test('a refund is paid once per key, and the order still reports its first charge', async () => {
    const { order, outcome, refund } = await charged();
    const key = randomUUID();
    await refund(key, 6000);
    await refund(key, 6000);
    await refund(randomUUID(), 6000);
    assert.equal(await balanceOf(order.orderId), 6000);
    assert.deepEqual(await call('lookUp', order), outcome);
  });

  test('a refund past the charge is refused', async () => {
    const { order, refund } = await charged();
    await assert.rejects(refund(randomUUID(), AMOUNT_KRW + 1));
    assert.equal(await balanceOf(order.orderId), AMOUNT_KRW);
  });

  test('a notice names its order, and anything else reads as null', async () => {
    const { orderId } = (await charged()).order;
    assert.deepEqual(await gateway().readNotice(await noticeFor(orderId)), { orderId });
    assert.equal(await gateway().readNotice({ headers: {}, body: '{' }), null);
  });
}
