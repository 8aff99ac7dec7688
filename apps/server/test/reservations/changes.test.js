import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gatewayCharges, moneyMoved } from '../support/money.js';
import { useScene } from '../support/scene.js';
import { assertRefused, bodyOf, kst } from '../support/server.js';
import { addVenue, attempt, book, confirm, hold, pay, reread, slotAt } from '../support/steps.js';

const scene = useScene();

const change = (booking, body, headers) =>
  scene.player.patch(`/reservations/${booking.id}`, body, headers);
const cancel = (booking, body) => scene.player.post(`/reservations/${booking.id}/cancel`, body);
const rivalTries = (time, fields) =>
  scene.rival.post(
    '/reservations',
    slotAt(scene.venue, { start: kst(`2027-01-08 ${time}`), durationMin: 60, ...fields }),
  );
const refundsOf = ({ payments }) =>
  payments.map(({ refunds }) => refunds.map(({ amountKRW }) => amountKRW));

test('acceptance check 6: cancelling 10 hours ahead refunds half', async () => {
  const booked = await book(scene.player, scene.venue);
  scene.at('2027-01-08 04:00');
  assert.deepEqual(bodyOf(await scene.player.get(`/reservations/${booked.id}/cancellation`)), {
    refundKRW: 9000,
    percent: 50,
  });
  const cancelled = bodyOf(await cancel(booked, { expectedRefundKRW: 9000 }));
  assert.deepEqual(
    [cancelled.status, cancelled.cancelReason, cancelled.payments[0].status],
    ['cancelled', 'player', 'partially_refunded'],
  );
  assert.deepEqual(await moneyMoved(scene, booked), { charged: 18_000, refunded: 9000 });
  bodyOf(await rivalTries('14:00'), 201);
});

for (const [time, refunded] of [
  ['2027-01-07 14:00', 18_000],
  ['2027-01-08 12:00', 9000],
  ['2027-01-08 12:00:01', 0],
]) {
  test(`cancelling a 14:00 booking on 8 January at ${time} refunds ${refunded}`, async () => {
    const booked = await book(scene.player, scene.venue);
    scene.at(time);
    bodyOf(await cancel(booked));
    assert.deepEqual(await moneyMoved(scene, booked), { charged: 18_000, refunded });
  });
}

test('a refund that has shrunk since it was shown cancels nothing, nor does a late cancel', async () => {
  const booked = await book(scene.player, scene.venue);
  scene.at('2027-01-07 14:00:01');
  const stale = await cancel(booked, { expectedRefundKRW: 18_000 });
  assertRefused(stale, 409, 'amount_changed');
  assert.equal(stale.body.refundKRW, 9000);
  scene.at('2027-01-08 14:00:01');
  assertRefused(await cancel(booked), 409, 'too_late');
  assert.equal((await reread(scene.player, booked)).status, 'confirmed');
});

test('Cancel tapped five times makes one cancellation and one refund', async () => {
  const booked = await book(scene.player, scene.venue);
  const taps = Array.from({ length: 5 }, () => cancel(booked, { expectedRefundKRW: 18_000 }));
  for (const response of await Promise.all(taps))
    assert.equal(bodyOf(response).status, 'cancelled');
  assert.deepEqual(refundsOf(await reread(scene.player, booked)), [[18_000]]);
  assert.deepEqual(await moneyMoved(scene, booked), { charged: 18_000, refunded: 18_000 });
});

test('cancelling an unpaid hold has no fee and no refund row', async () => {
  const held = await hold(scene.player, scene.venue);
  await attempt(scene.player, held.id, 18_000);
  const cancelled = bodyOf(await cancel(held));
  assert.deepEqual([cancelled.status, refundsOf(cancelled)], ['cancelled', [[]]]);
  assert.deepEqual(await moneyMoved(scene, held), { charged: 0, refunded: 0 });
});

test('moving to an equal slot is free, extending costs 6,000, and the id stays', async () => {
  const booked = await book(scene.player, scene.venue);
  const start = kst('2027-01-11 11:00');
  const moved = bodyOf(await change(booked, { start, expectedDifferenceKRW: 0 }));
  assert.deepEqual([moved.id, moved.start, moved.pendingChange], [booked.id, start, null]);

  const asked = bodyOf(await change(booked, { durationMin: 120, expectedDifferenceKRW: 6000 }));
  assert.deepEqual([asked.durationMin, asked.pendingChange.differenceKRW], [90, 6000]);
  await pay(scene.player, booked.id, 6000);
  const extended = await reread(scene.player, booked);
  assert.deepEqual(
    [extended.durationMin, extended.priceKRW, extended.pendingChange, extended.paymentId],
    [120, 24_000, null, booked.paymentId],
  );
  assert.deepEqual(await moneyMoved(scene, booked), { charged: 24_000, refunded: 0 });

  scene.at('2027-01-11 01:00');
  assert.deepEqual(refundsOf(bodyOf(await cancel(booked))), [[6000], [6000]]);
});

test('pay 24,000, shorten to 18,000, cancel 10 hours ahead: 6,000 and 9,000 come back', async () => {
  const booked = await book(scene.player, scene.venue, { durationMin: 120 });
  const shorten = () => change(booked, { durationMin: 90 }, { 'idempotency-key': 'shorten' });
  const shortened = bodyOf(await shorten());
  assert.equal(shortened.payments[0].refundedKRW, 6000);
  assert.deepEqual(bodyOf(await shorten()), shortened);
  scene.at('2027-01-08 04:00');
  assert.deepEqual(refundsOf(bodyOf(await cancel(booked))), [[6000, 9000]]);
  assert.deepEqual(await moneyMoved(scene, booked), { charged: 24_000, refunded: 15_000 });
});

test('moving 14:00–15:30 to 14:30–16:00 is allowed and frees 14:00–14:30', async () => {
  const booked = await book(scene.player, scene.venue);
  bodyOf(await change(booked, { start: kst('2027-01-08 14:30') }));
  bodyOf(await rivalTries('13:30'), 201);
  assertRefused(await rivalTries('15:30'), 409, 'slot_taken');
});

test('a dearer change holds both slots, and only the old one once it lapses', async () => {
  const booked = await book(scene.player, scene.venue);
  bodyOf(await change(booked, { start: kst('2027-01-08 19:00') }));
  assertRefused(await rivalTries('14:00'), 409, 'slot_taken');
  assertRefused(await rivalTries('19:00'), 409, 'slot_taken');

  scene.at('2027-01-06 09:10');
  assert.deepEqual(await reread(scene.player, booked), booked);
  const order = { purpose: 'reservation', refId: booked.id, amountKRW: 6000 };
  assertRefused(await scene.player.post('/payments', order), 409, 'hold_expired');
  bodyOf(await rivalTries('19:00'), 201);
  assertRefused(await scene.player.post('/payments', order), 409, 'hold_expired');
});

test('an attempt made for a replaced change pays for nothing, even at the same price', async () => {
  const booked = await book(scene.player, scene.venue);
  bodyOf(await change(booked, { start: kst('2027-01-08 19:00') }));
  const stale = await attempt(scene.player, booked.id, 6000);
  bodyOf(await change(booked, { start: kst('2027-01-08 20:30') }));
  bodyOf(await rivalTries('19:00'), 201);

  assert.equal((await confirm(scene.player, stale)).status, 'failed');
  await gatewayCharges(scene, stale);
  assert.equal((await reread(scene.player, booked)).start, booked.start);
  assert.deepEqual(await moneyMoved(scene, booked), { charged: 24_000, refunded: 6000 });
});

test('a refused change keeps the pending one; cancelling or releasing drops it', async () => {
  const booked = await book(scene.player, scene.venue);
  bodyOf(await rivalTries('11:00'), 201);
  const evening = { start: kst('2027-01-08 19:00') };
  const { pendingChange } = bodyOf(await change(booked, evening));
  assertRefused(await change(booked, { start: kst('2027-01-08 11:00') }), 409, 'slot_taken');
  assert.deepEqual((await reread(scene.player, booked)).pendingChange, pendingChange);

  assert.deepEqual(bodyOf(await scene.player.post(`/reservations/${booked.id}/release`)), booked);
  bodyOf(await change(booked, evening));
  assert.equal(bodyOf(await cancel(booked)).pendingChange, null);
  bodyOf(await rivalTries('19:00'), 201);
});

test('with the same times a change costs nothing; otherwise today’s rates apply', async () => {
  const booked = await book(scene.player, scene.venue);
  const { id: rateId } = scene.venue.rates[0];
  await scene.db
    .updateTable('rates')
    .set({ pricePer30Min: 7000 })
    .where('id', '=', rateId)
    .execute();
  const swapped = bodyOf(await change(booked, { bayId: scene.venue.bays[1].id, players: 4 }));
  assert.deepEqual([swapped.bayName, swapped.players, swapped.priceKRW], ['2번', 4, 18_000]);

  const stale = await change(booked, { start: kst('2027-01-08 11:00'), expectedDifferenceKRW: 0 });
  assertRefused(stale, 409, 'amount_changed');
  assert.equal(stale.body.differenceKRW, 3000);
});

test('a change is refused when late, unpaid, cancelled or at another venue', async () => {
  const booked = await book(scene.player, scene.venue);
  const held = await hold(scene.player, scene.venue, { start: kst('2027-01-08 10:00') });
  assertRefused(await change(held, { players: 1 }), 409, 'not_changeable');
  const [{ id: bayId }] = (await addVenue(scene.admin)).bays;
  assertRefused(await change(booked, { bayId }), 422, 'not_bookable');

  scene.at('2027-01-08 12:00');
  bodyOf(await change(booked, { players: 1 }));
  scene.at('2027-01-08 12:00:01');
  assertRefused(await change(booked, { players: 3 }), 409, 'too_late');
  bodyOf(await cancel(booked));
  assertRefused(await change(booked, { players: 3 }), 409, 'not_changeable');
});

test('the venue’s staff cancel with a full refund at any time, on record', async () => {
  const booked = await book(scene.player, scene.venue);
  const staff = await scene.newUser({ role: 'staff', venueIds: [scene.venue.id] });
  const url = `/staff/reservations/${booked.id}/cancel`;
  scene.at('2027-01-08 18:00');
  assertRefused(await staff.post(url, { reason: ' ' }), 400, 'invalid_request');
  bodyOf(await staff.post(url, { reason: '스크린 고장' }));
  bodyOf(await staff.post(url, { reason: '다시' }));

  const { cancelReason, cancelNote } = await reread(scene.player, booked);
  assert.deepEqual([cancelReason, cancelNote], ['venue', '스크린 고장']);
  assert.deepEqual(await moneyMoved(scene, booked), { charged: 18_000, refunded: 18_000 });
  const stored = scene.db
    .selectFrom('reservations')
    .select('cancelledBy')
    .where('id', '=', booked.id);
  assert.deepEqual(await stored.execute(), [{ cancelledBy: staff.id }]);
});

test('a no-show can be marked and unmarked from the start until a day after the end', async () => {
  const booked = await book(scene.player, scene.venue);
  const url = `/staff/reservations/${booked.id}/no-show`;
  assertRefused(await scene.admin.post(url, {}), 409, 'too_early');
  scene.at('2027-01-08 14:00');
  assert.equal(bodyOf(await scene.admin.post(url, {})).status, 'no_show');
  assertRefused(await cancel(booked), 409, 'too_late');
  assert.equal(bodyOf(await scene.admin.delete(url)).status, 'confirmed');
  scene.at('2027-01-09 15:30');
  assert.equal(bodyOf(await scene.admin.post(url, {})).status, 'no_show');
  assert.equal(bodyOf(await scene.admin.delete(url)).status, 'completed');
  scene.at('2027-01-09 15:30:01');
  assertRefused(await scene.admin.post(url, {}), 409, 'too_late');
});
