import { FAULTS } from '../src/gateways/local/index.js';
import { checkStep } from './checks.js';
import { HOUR, MINUTE } from './model.js';
import { sendOnce, sendWrite } from './requests.js';

const confirm = (episode, { id, purchase }) =>
  sendOnce(episode, () => purchase.owner.post(`/payments/${id}/confirm`, {}));

const recentAttempt = ({ model, random }) => random.pick(model.attempts.slice(-4));

/** Makes an attempt, also for a hold that already has one, and usually confirms it at once. */
export async function pay(episode) {
  const { model, random } = episode;
  const purchase = random.pick(model.purchases.filter(({ hold }) => model.now < hold?.endsAt));
  if (!purchase) return;
  const { purpose, id: refId, hold, owner } = purchase;
  const misquoted = random.chance(0.05);
  const order = { purpose, refId, amountKRW: hold.amountKRW - (misquoted ? 1 : 0) };
  const payment = await sendWrite(
    episode,
    (key) => owner.post('/payments', order, key),
    misquoted ? 'amount_changed' : undefined,
  );
  if (!payment) return;
  const attempt = { id: payment.id, purchase, hold };
  model.attempts.push(attempt);
  if (random.chance(0.75)) await confirm(episode, attempt);
}

export async function confirmAgain(episode) {
  const attempt = recentAttempt(episode);
  if (attempt) await confirm(episode, attempt);
}

/** The gateway takes money by itself. As real ones do, it repeats its notice until it is heard. */
export async function gatewayCharges(episode) {
  const { world, random } = episode;
  const attempt = recentAttempt(episode);
  if (!attempt) return;
  const body = { paymentId: attempt.id, amountKRW: random.chance(0.15) ? 1234 : undefined };
  const notify = () => world.stranger.post('/demo/gateway/charge', body);
  while ((await sendOnce(episode, notify))?.status !== 200) await checkStep(episode);
}

export function scriptFaults({ world, random }) {
  const faults = Object.values(FAULTS).flat();
  const script = Array.from({ length: 1 + random.below(3) }, () => random.pick(faults));
  world.gateway.script(random.chance(0.3) ? ['charge_then_silence', 'lookup_silence'] : script);
}

export const sweep = (episode) =>
  sendOnce(episode, () => episode.world.stranger.post('/demo/sweep', {}));

/** Moves time on, often to just either side of a deadline. */
export function jumpClock({ world, model, random }) {
  const deadlines = model.purchases
    .filter((purchase) => model.statusOf(purchase) !== 'cancelled')
    .flatMap(({ hold, slot }) => [
      ...(hold ? [hold.endsAt, hold.endsAt + 90_000] : []),
      ...(slot ? [24, 2, 0].map((hours) => slot.start - hours * HOUR) : []),
    ])
    .filter((deadline) => deadline > model.now + 1);
  const toDeadline = deadlines.length > 0 && random.chance(0.5);
  model.now = toDeadline
    ? Math.min(...deadlines) + random.pick([-1, 0, 1])
    : model.now + random.pick([1000, 40_000, 3 * MINUTE, 3 * MINUTE, 5 * HOUR]);
  world.clock.freeze(model.now);
}
