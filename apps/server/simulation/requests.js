import assert from 'node:assert/strict';

const CRASH_CHANCE = 0.15;
const REPLAY_CHANCE = 0.15;
// More than the longest request has, so that a crash can fall anywhere in it.
const MOST_STEPS = 32;

/** Sends a request during which the server may die. Resolves to null if it did. */
export async function sendOnce({ world, random, count }, request) {
  const steps = random.chance(CRASH_CHANCE) ? random.below(MOST_STEPS) : Infinity;
  const response = await world.fuse.run(steps, request);
  if (response) assert.notEqual(response.status, 500, 'the server failed without a crash');
  else count('crashes');
  return response;
}

/**
 * Sends a write as the app does: under one key, again after each crash. Now and then it is
 * replayed afterwards, which must give the same answer.
 * @param {(headers: object) => Promise<object>} request
 * @param {string} [refusal] the error code that the model expects
 * @returns {Promise<object | null>} the body, or null when it was rightly refused
 */
export async function sendWrite(episode, request, refusal) {
  const { random, count } = episode;
  const headers = { 'idempotency-key': `key-${(episode.keysUsed += 1)}` };
  let response = null;
  while (!response) response = await sendOnce(episode, () => request(headers));

  const refused = response.status >= 400;
  if (refusal === 'slot_taken') assert.ok(refused, 'a block has two owners');
  assert.equal(refused ? response.body.code : undefined, refusal, response.body?.message);
  if (refused) {
    count(`refused: ${refusal}`);
    return null;
  }
  if (random.chance(REPLAY_CHANCE)) {
    assert.deepEqual((await request(headers)).body, response.body, 'a replay answered differently');
    count('replays');
  }
  return response.body;
}
