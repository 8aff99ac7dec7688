import assert from 'node:assert/strict';
import { sendWrite } from './requests.js';

const liveEntries = (model) =>
  model.entries.filter((entry) => model.statusOf(entry) !== 'cancelled');

export async function enter(episode) {
  const { model, random, players, tournament } = episode;
  const owner = random.pick(players);
  const live = liveEntries(model);
  const existing = live.find((entry) => entry.owner === owner);
  const isFull = !existing && live.length >= tournament.maxEntrants;
  const entry = await sendWrite(
    episode,
    (key) => owner.post(`/tournaments/${tournament.id}/entries`, {}, key),
    isFull ? 'tournament_full' : undefined,
  );
  if (existing) assert.equal(entry.id, existing.id, 'a player entered twice');
  if (existing || !entry) return;
  const hold = model.newHold(tournament.feeKRW);
  model.purchases.push({ purpose: 'tournament', id: entry.id, owner, keptKRW: 0, hold });
}

export async function withdraw(episode) {
  const { model, random, tournament, count } = episode;
  const entry = random.pick(liveEntries(model));
  if (!entry) return;
  const refundKRW = model.now < Date.parse(tournament.startsAt) ? entry.keptKRW : 0;
  const url = `/tournaments/${tournament.id}/entries/me?expectedRefundKRW=${refundKRW}`;
  await sendWrite(episode, (key) => entry.owner.delete(url, undefined, key));
  if (refundKRW > 0) count('entry fees refunded');
  model.end(entry, refundKRW);
}
