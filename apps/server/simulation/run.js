import { bodyOf } from '../test/support/server.js';
import { addVenue } from '../test/support/steps.js';
import * as booking from './booking-actions.js';
import { checkAtRest, checkStep } from './checks.js';
import * as entry from './entry-actions.js';
import { HOUR, MINUTE, Model } from './model.js';
import * as payment from './payment-actions.js';
import { createRandom } from './random.js';
import { createWorld } from './world.js';

const EPISODE_STEPS = 200;
const FIRST_MORNING = Date.parse('2027-01-06T09:00:00+09:00');

const ACTIONS = [
  [booking.hold, 18],
  [booking.change, 11],
  [booking.cancel, 5],
  [booking.staffCancel, 2],
  [booking.editRate, 1],
  [booking.look, 5],
  [entry.enter, 4],
  [entry.withdraw, 2],
  [payment.pay, 18],
  [payment.confirmAgain, 5],
  [payment.gatewayCharges, 5],
  [payment.scriptFaults, 9],
  [payment.sweep, 5],
  [payment.jumpClock, 10],
].flatMap(([action, weight]) => Array(weight).fill(action));

/** A new venue, tournament and players, so that checking a step stays cheap in a long run. */
async function beginEpisode(run, now) {
  const { world } = run;
  world.clock.freeze(now);
  const admin = await world.newUser({ role: 'admin' });
  const create = async (url, body) => bodyOf(await admin.post(url, body), 201);
  const course = await create('/staff/courses', { name: '모의', holes: 9, pars: Array(9).fill(4) });
  return {
    ...run,
    admin,
    startedAt: now,
    keysUsed: 0,
    model: Object.assign(new Model(), { now }),
    players: [await world.newUser(), await world.newUser(), await world.newUser()],
    venue: await addVenue(admin, { bays: [{ name: '1' }, { name: '2' }] }),
    tournament: await create('/staff/tournaments', {
      scope: 'national',
      courseId: course.id,
      name: '모의 대회',
      startsAt: new Date(now + 12 * HOUR),
      endsAt: new Date(now + 2000 * HOUR),
      feeKRW: 10_000,
      maxEntrants: 2,
      status: 'open',
    }),
  };
}

/** Stops the faults, lets every hold run out, and sweeps once. */
async function endEpisode(episode) {
  const { world, model } = episode;
  world.gateway.script([]);
  model.now += 12 * MINUTE;
  world.clock.freeze(model.now);
  bodyOf(await world.stranger.post('/demo/sweep', {}));
  await checkStep(episode);
  await checkAtRest(episode);
}

/**
 * Runs random steps through the real server and checks each against the model.
 * @param {{seed: number, steps: number, sabotage?: Function}} options
 * @returns {Promise<Object<string, number>>} how often each thing happened; rejects on a broken
 *   invariant, naming the step
 */
export async function simulate({ seed, steps, sabotage }) {
  const counts = {};
  const run = {
    world: await createWorld(sabotage),
    random: createRandom(seed),
    count: (event) => (counts[event] = (counts[event] ?? 0) + 1),
  };
  let step = 0;
  let doing = 'setting up';
  try {
    for (let now = FIRST_MORNING; step < steps;) {
      const episode = await beginEpisode(run, now);
      for (const last = Math.min(steps, step + EPISODE_STEPS); step < last; step += 1) {
        const action = run.random.pick(ACTIONS);
        doing = action.name;
        await action(episode);
        await checkStep(episode);
      }
      doing = 'coming to rest';
      await endEpisode(episode);
      now = episode.model.now + 1;
    }
  } catch (cause) {
    throw new Error(`Seed ${seed}, step ${step + 1} (${doing}): ${cause.message}`, { cause });
  } finally {
    await run.world.close();
  }
  return counts;
}
