import assert from 'node:assert/strict';
import { checkViews } from './checks.js';
import { HOUR, MINUTE } from './model.js';
import { sendWrite } from './requests.js';

const DAY = 24 * HOUR;

/** Few bays and few hours, around the evening rate and the close, so that slots collide. */
function anySlot({ model, random, venue }) {
  const seoulMidnight = model.now - ((model.now + 9 * HOUR) % DAY);
  return {
    bayId: random.pick(venue.bays).id,
    start: seoulMidnight + random.below(3) * DAY + (30 + random.below(13)) * 30 * MINUTE,
    durationMin: random.pick([60, 90, 120]),
  };
}

const asBody = (slot) => ({ ...slot, start: new Date(slot.start).toISOString() });

/** Mostly a reservation in the given state; otherwise any, as from a stale screen. */
function anyReservation({ model, random }, status) {
  const fitting = model.reservations.filter((one) => model.statusOf(one) === status);
  return random.pick(fitting.length > 0 && random.chance(0.85) ? fitting : model.reservations);
}

export async function hold(episode) {
  const { model, random, players } = episode;
  const owner = random.pick(players);
  const slot = anySlot(episode);
  const { refusal, priceKRW } = model.judgeHold(owner, slot);
  const body = { ...asBody(slot), players: 2 };
  const held = await sendWrite(episode, (key) => owner.post('/reservations', body, key), refusal);
  if (!held) return;
  assert.equal(held.priceKRW, priceKRW, 'a hold was wrongly priced');
  const purchase = { purpose: 'reservation', id: held.id, owner, slot, keptKRW: 0 };
  model.purchases.push({ ...purchase, hold: model.newHold(priceKRW) });
}

export async function change(episode) {
  const { model, random, count } = episode;
  const reservation = anyReservation(episode, 'confirmed');
  if (!reservation) return;
  const wanted = anySlot(episode);
  const field = random.pick(['bayId', 'start', 'durationMin', null]);
  const slot = field ? { ...reservation.slot, [field]: wanted[field] } : wanted;

  const { refusal, differenceKRW } = model.judgeChange(reservation, slot);
  const misquoted = !refusal && random.chance(0.05);
  const body = {
    ...asBody(slot),
    expectedDifferenceKRW: misquoted ? differenceKRW + 1 : differenceKRW,
  };
  const changed = await sendWrite(
    episode,
    (key) => reservation.owner.patch(`/reservations/${reservation.id}`, body, key),
    misquoted ? 'amount_changed' : refusal,
  );
  if (!changed) return;
  count(differenceKRW > 0 ? 'dearer changes' : 'changes applied at once');
  if (differenceKRW > 0) reservation.hold = model.newHold(differenceKRW, slot);
  else
    Object.assign(reservation, { slot, hold: null, keptKRW: reservation.keptKRW + differenceKRW });
}

export async function cancel(episode) {
  const { model, random, count } = episode;
  const reservation = anyReservation(episode, random.pick(['confirmed', 'pending_payment']));
  if (!reservation) return;
  const { refusal, refundKRW } = model.judgeCancel(reservation);
  const url = `/reservations/${reservation.id}/cancel`;
  const send = (key) => reservation.owner.post(url, { expectedRefundKRW: refundKRW }, key);
  if (!(await sendWrite(episode, send, refusal))) return;
  if (refundKRW > 0) count(refundKRW < reservation.keptKRW ? 'half refunds' : 'full refunds');
  model.end(reservation, refundKRW);
}

export async function staffCancel(episode) {
  const reservation = anyReservation(episode, episode.random.pick(['confirmed', 'completed']));
  if (!reservation) return;
  const url = `/staff/reservations/${reservation.id}/cancel`;
  await sendWrite(episode, (key) => episode.admin.post(url, { reason: '점검' }, key));
  episode.model.end(reservation, reservation.ended ? 0 : reservation.keptKRW);
}

/** An odd price now and then makes half-refunds round. */
export async function editRate({ world, model, random, venue }) {
  model.prices.day = random.pick([5000, 6000, 6001, 7000]);
  await world.db
    .updateTable('rates')
    .set({ pricePer30Min: model.prices.day })
    .where('id', '=', venue.rates[0].id)
    .execute();
}

export async function look(episode) {
  const reservation = episode.random.pick(episode.model.reservations.slice(-8));
  if (reservation) await checkViews(episode, reservation);
}
