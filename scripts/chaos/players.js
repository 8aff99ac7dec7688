import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, koreanDate, koreanInstant, toIso } from '@screen-park-golf/domain/time';
import { bodyOf } from '../../apps/server/test/support/server.js';

const RETRY_MS = 100;

const anyOf = (list) => list[randomInt(list.length)];

/** Two days ahead at least, so that a cancellation refunds everything. */
function anySlot(venues) {
  const date = addDays(koreanDate(Date.now()), randomInt(2, 30));
  const start = toIso(koreanInstant(date, randomInt(10, 21) * 60));
  return { bayId: anyOf(anyOf(venues).bays).id, start, durationMin: 60, players: 2 };
}

/**
 * Books, pays, changes and cancels until `signal` aborts, through any process that answers.
 * @param {{servers: object[], venues: object[], signal: AbortSignal, tally: object}} run `tally`
 *   is given the last answer about each paid booking, and counts what went wrong on the way
 */
export async function play({ servers, venues, signal, tally }, token) {
  /** As the app does: an unknown outcome is asked again under the same key. */
  async function send(method, url, body) {
    const headers = { 'idempotency-key': randomUUID() };
    for (;;) {
      const client = anyOf(servers).withToken(token);
      const response = await client[method](url, body, headers).catch(() => null);
      if (response && response.status !== 503) return response;
      tally[response ? 'unavailable' : 'unanswered'] += 1;
      await sleep(RETRY_MS);
    }
  }

  /** A capture that a kill cut off stays pending. A new attempt voids it or finds it charged. */
  async function pay(refId, amountKRW) {
    for (;;) {
      const attempt = await send('post', '/payments', { purpose: 'reservation', refId, amountKRW });
      if (attempt.body.code === 'nothing_due') return;
      const payment = bodyOf(
        await send('post', `/payments/${bodyOf(attempt, 201).id}/confirm`, {}),
      );
      if (payment.status === 'paid' && !payment.failureReason) {
        tally.payments.push(payment);
        return;
      }
      tally.paidAgain += 1;
    }
  }

  while (!signal.aborted) {
    const held = await send('post', '/reservations', anySlot(venues));
    if (held.body.code === 'slot_taken') continue;
    const { id, priceKRW } = bodyOf(held, 201);
    const url = `/reservations/${id}`;
    await pay(id, priceKRW);

    if (randomInt(4) === 0) {
      const longer = await send('patch', url, { durationMin: 90 });
      if (longer.body.code !== 'slot_taken')
        await pay(id, bodyOf(longer).pendingChange.differenceKRW);
    }
    const last = randomInt(4) === 0 ? send('post', `${url}/cancel`, {}) : send('get', url);
    tally.bookings.push(bodyOf(await last));
  }
}
