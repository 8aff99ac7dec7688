import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { bodyOf } from '../test/support/server.js';
import { MINUTE, overlaps } from './model.js';

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** The episode's payments, each beside its ledger lines and its line in the gateway's book. */
const readMoney = ({ world, players }) =>
  rowsOf(
    world.db,
    sql`
      select payments.*,
        coalesce(book.charged_krw, 0) as book_charged, coalesce(book.refunded_krw, 0) as book_refunded,
        (select coalesce(sum(amount_krw), 0) from refunds where payment_id = payments.id) as ordered
      from payments
      left join local_gateway.orders book on book.order_id = replace(payments.id::text, '-', '')
      where user_id = any(${players.map(({ id }) => id)})`,
  );

/**
 * Which attempts a crash or a silence let through is chance, so the model reads it off. What each
 * arrival may buy is not chance: the model decides that, and the server must have agreed.
 */
function absorbPayments({ model, count }, payments) {
  const rowOf = (attempt) => payments.find(({ id }) => id === attempt.id);
  for (const attempt of model.attempts) {
    if (!rowOf(attempt).captureStartedAt || attempt.captureBegan) continue;
    assert.ok(model.wouldKeep(attempt, attempt.hold.amountKRW), 'a capture began for a dead hold');
    attempt.captureBegan = true;
    attempt.hold.capture = attempt;
  }

  const arrived = model.attempts.filter((attempt) => rowOf(attempt).chargedKRW && !attempt.arrived);
  const wasReturned = (attempt) => Number(rowOf(attempt).failureReason !== null);
  for (const attempt of arrived.sort((a, b) => wasReturned(a) - wasReturned(b))) {
    const keep = model.wouldKeep(attempt, rowOf(attempt).chargedKRW);
    assert.equal(!wasReturned(attempt), keep, `money was wrongly ${keep ? 'returned' : 'kept'}`);
    if (keep) model.keep(attempt);
    count(keep ? 'money kept' : `money returned: ${rowOf(attempt).failureReason}`);
    attempt.arrived = true;
  }

  for (const attempt of model.attempts) {
    const ended = rowOf(attempt).status !== 'pending';
    if (ended && attempt.hold.capture === attempt) attempt.hold.capture = null;
  }
}

function checkMoney({ model }, payments) {
  for (const payment of payments) {
    assert.ok(payment.ordered <= payment.chargedKRW, 'refunds exceed their payment');
    assert.ok(
      payment.bookRefunded <= payment.ordered,
      'the gateway refunded more than was ordered',
    );
  }
  for (const purchase of model.purchases) {
    const keptKRW = payments
      .filter(({ refId }) => refId === purchase.id)
      .reduce((sum, payment) => sum + payment.chargedKRW - payment.ordered, 0);
    assert.equal(keptKRW, purchase.keptKRW, 'the amount moved is not the amount shown');
  }
}

async function checkBays({ world, model, venue }) {
  const now = new Date(model.now);
  const rows = await rowsOf(
    world.db,
    sql`
      select id, bay_id, start_at, duration_min from reservations
      where venue_id = ${venue.id} and status <> 'cancelled' and coalesce(held_until > ${now}, true)
      union all
      select reservation_id, bay_id, start_at, duration_min from reservation_changes
      where venue_id = ${venue.id} and status = 'pending' and held_until > ${now}`,
  );
  const stored = rows.map((row) => ({ ...row, start: +row.startAt }));
  for (const slot of stored) {
    const shared = stored.some((other) => other.id !== slot.id && overlaps(slot, other));
    assert.ok(!shared, 'a block has two owners');
  }

  const describe = (id, { bayId, start, durationMin }) => [id, bayId, start, durationMin].join();
  const expected = model.reservations.flatMap((reservation) =>
    model.slotsOf(reservation).map((slot) => describe(reservation.id, slot)),
  );
  assert.deepEqual(
    new Set(stored.map((slot) => describe(slot.id, slot))),
    new Set(expected),
    'the bays are not held as the model says',
  );
}

/** The invariants that hold after every step. */
export async function checkStep(episode) {
  const payments = await readMoney(episode);
  assert.equal(payments.length, episode.model.attempts.length, 'a replay made another attempt');
  absorbPayments(episode, payments);
  checkMoney(episode, payments);
  await checkBays(episode);
}

/** Compares what players are shown, one reservation and one day's grid, with the model. */
export async function checkViews({ world, model, venue }, reservation) {
  const shown = bodyOf(await reservation.owner.get(`/reservations/${reservation.id}`));
  assert.deepEqual(
    [shown.status, shown.netPaidKRW, shown.pendingChange !== null],
    [
      model.statusOf(reservation),
      reservation.keptKRW,
      Boolean(reservation.paid && model.liveHold(reservation)),
    ],
    'a reservation is not shown as the model says',
  );

  const date = new Date(reservation.slot.start + 9 * 60 * MINUTE).toISOString().slice(0, 10);
  const day = bodyOf(await world.stranger.get(`/venues/${venue.id}/availability?date=${date}`));
  for (const { start, free } of day.slots) {
    const isFree = ({ id }) =>
      !model.isTaken({ bayId: id, start: Date.parse(start), durationMin: 30 });
    assert.deepEqual(free, day.bays.map(isFree), 'availability is not as the model says');
  }
}

/** The invariants that hold once faults have stopped and the sweep has caught up. */
export async function checkAtRest(episode) {
  const { world, players } = episode;
  const payments = await readMoney(episode);
  const ledger = await world.db
    .selectFrom('ledger')
    .selectAll()
    .where('at', '>=', new Date(episode.startedAt))
    .execute();
  for (const payment of payments) {
    const amounts = ledger
      .filter((line) => line.paymentId === payment.id)
      .map((line) => line.amountKRW);
    const sumOf = (sign) => amounts.reduce((sum, amount) => sum + Math.max(0, sign * amount), 0);
    assert.deepEqual(
      [sumOf(1), sumOf(-1)],
      [payment.bookCharged, payment.bookRefunded],
      'the ledger differs from the gateway’s book',
    );
    assert.notEqual(payment.status, 'pending', 'a payment stayed pending');
    assert.equal(payment.refundedKRW, payment.ordered, 'a refund stayed pending');
  }

  const userIds = players.map(({ id }) => id);
  const held = await rowsOf(
    world.db,
    sql`
      select id from reservations where status = 'pending_payment' and user_id = any(${userIds})
      union all select id from reservation_changes where status = 'pending'
      union all select id from entries where status = 'pending_payment'`,
  );
  assert.deepEqual(held, [], 'a hold stayed pending');
}
