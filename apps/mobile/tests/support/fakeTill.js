import { fakeApi, noAnswer } from './fakeApi';
import { aReservation, NOW } from './records';

const HOLD_END = '2027-01-06T01:10:00.000Z';

export const aPayment = (overrides) => ({
  id: 'payment-1',
  purpose: 'reservation',
  refId: 'reservation-1',
  title: '시청점',
  amountKRW: 18000,
  status: 'paid',
  failureReason: null,
  providerRef: 'local-1',
  chargedKRW: 18000,
  refundedKRW: 0,
  refunds: [],
  createdAt: NOW,
  captureStartedAt: NOW,
  paidAt: NOW,
  ...overrides,
});

export const aRefund = (overrides) => ({
  id: 'refund-1',
  amountKRW: 9000,
  reason: 'cancelled_by_player',
  status: 'done',
  createdAt: NOW,
  doneAt: NOW,
  ...overrides,
});

export const aPaidReservation = (overrides) =>
  aReservation({
    blockPrices: [6000, 6000, 6000],
    holdExpiresAt: HOLD_END,
    heldUntil: null,
    payments: [aPayment()],
    netPaidKRW: 18000,
    ...overrides,
  });

export const anUnpaidHold = (overrides) =>
  aPaidReservation({
    status: 'pending_payment',
    heldUntil: HOLD_END,
    paymentId: null,
    payments: [],
    netPaidKRW: 0,
    ...overrides,
  });

/** The paid reservation made half an hour longer, with 6,000 won to pay. */
export const aPendingChange = (overrides) => ({
  ...anUnpaidHold(),
  id: 'change-1',
  durationMin: 120,
  end: '2027-01-08T07:00:00.000Z',
  blockPrices: [6000, 6000, 6000, 6000],
  priceKRW: 24000,
  differenceKRW: 6000,
  ...overrides,
});

/**
 * The server's payment calls, with a memory: a key makes one payment, and each payment that is
 * confirmed is charged, so an app that makes a second one shows up in `charges()`.
 */
export function openTill() {
  const byKey = new Map();
  const captures = [];
  const payments = () => [...byKey.values()];

  function order({ body, headers }) {
    const key = headers['Idempotency-Key'];
    const id = `attempt-${byKey.size + 1}`;
    if (!byKey.has(key))
      byKey.set(key, aPayment({ ...body, id, status: 'pending', chargedKRW: 0 }));
    return { ...byKey.get(key), checkout: { order: byKey.get(key).id } };
  }

  function confirm({ params }) {
    const payment = payments().find(({ id }) => id === params.id);
    if (payment.status === 'pending') {
      Object.assign(payment, captures.shift() ?? { status: 'paid', chargedKRW: payment.amountKRW });
    }
    return { ...payment };
  }

  const calls = {
    order: ['POST /payments', order],
    confirm: ['POST /payments/:id/confirm', confirm],
  };
  Object.values(calls).forEach(([route, handler]) => fakeApi.on(route, handler));

  return {
    charges: () => payments().flatMap(({ chargedKRW }) => chargedKRW || []),
    /** The payments that bought what they were for. */
    kept: () => payments().filter(({ chargedKRW, failureReason }) => chargedKRW && !failureReason),
    keys: () => fakeApi.calls('POST /payments').map(({ headers }) => headers['Idempotency-Key']),
    /** The next capture leaves its payment with these fields. */
    nextCapture: (fields) => captures.push(fields),
    /** The next `order` or `confirm` takes effect, but the app gets `answer` instead. */
    loseAnswer(call, answer = noAnswer('timeout')) {
      const [route, handler] = calls[call];
      fakeApi.once(route, (request) => (handler(request), answer));
    },
  };
}
