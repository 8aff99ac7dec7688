import { TERMS_VERSION } from '@screen-park-golf/domain/cancellation';
import { newUuid } from '../platform/uuid';
import { collectProof } from './gatewayScreen';
import { saveAttempt, savedAttempts } from './paymentAttempts';
import { confirmPayment, createPayment } from './payments.api';
import { sessionToken } from './session';

/**
 * @typedef {object} Outcome
 * @property {'paid' | 'failed' | 'cancelled'} status
 * @property {string} [reason] unless paid: the server's code, `unreachable` or `not_saved`
 * @property {object} [payment] if it failed with `chargedKRW`, all of that is being refunded
 * @property {number} [dueKRW] the new amount, when the price has changed
 */

const PAUSES_MS = [1000, 2000, 3000, 5000];
const ORDER_TRIES = 3;

// Any other refusal of a confirm says nothing about an earlier one whose answer was lost.
const FINAL_REFUSALS = ['not_found', 'invalid_request'];

/** The attempts that this launch is carrying out, by the id of what they pay for. */
const runs = new Map();

const unpaid = (reason, details) => ({
  status: reason === 'cancelled' ? 'cancelled' : 'failed',
  reason,
  ...details,
});

const isLive = (run) => runs.get(run.attempt.order.refId) === run && run.token === sessionToken();

/** Awaits a step, and goes no further if the player has signed out meanwhile. */
const whileLive = (run, step) =>
  step.finally(() => (isLive(run) ? undefined : new Promise(() => {})));

/** Resolves to whether the attempt, with these changes, reached the disk. */
function record(run, changes) {
  run.attempt = { ...run.attempt, ...changes };
  return whileLive(run, saveAttempt(run.attempt)).then(
    () => true,
    () => false,
  );
}

async function waitToAskAgain(run, tries) {
  if (!run.attempt.unsure) await record(run, { unsure: true });
  const pauseMs = PAUSES_MS[Math.min(tries, PAUSES_MS.length) - 1];
  await whileLive(run, new Promise((resolve) => (run.timer = setTimeout(resolve, pauseMs))));
}

/**
 * No money can move without this answer, so a new attempt may give up on it. A resumed one may not:
 * it could have had the answer before the restart.
 */
async function placeOrder(run) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await whileLive(run, createPayment(run.attempt.order, run.attempt.key));
    } catch (error) {
      const refused = !error.outcomeUnknown && error.code !== 'rate_limited';
      if (refused || (run.isNew && tries === ORDER_TRIES)) throw error;
    }
    await waitToAskAgain(run, tries);
  }
}

async function confirmUntilKnown(run) {
  const { paymentId, proof } = run.attempt.capture;
  for (let tries = 1; ; tries += 1) {
    try {
      const payment = await whileLive(run, confirmPayment(paymentId, proof));
      if (payment.failureReason) return unpaid(payment.failureReason, { payment });
      if (payment.chargedKRW > 0) return { status: 'paid', payment };
    } catch (error) {
      if (FINAL_REFUSALS.includes(error.code)) return unpaid(error.code);
    }
    await waitToAskAgain(run, tries);
  }
}

async function findOutcome(run) {
  if (run.attempt.capture) return confirmUntilKnown(run);
  if (run.isNew && !(await record(run))) return unpaid('not_saved');

  let capture;
  try {
    const { id, checkout } = await placeOrder(run);
    capture = { paymentId: id, proof: await whileLive(run, collectProof(checkout)) };
  } catch ({ code = 'gateway_error', details, outcomeUnknown }) {
    return outcomeUnknown ? unpaid('unreachable') : unpaid(code, { dueKRW: details?.amountKRW });
  }
  if (!capture.proof) return unpaid('cancelled');

  // If this write fails, the key that is already saved leads back to the same payment.
  await record(run, { capture });
  return confirmUntilKnown(run);
}

function carryOut(attempt, { isNew = false } = {}) {
  const { refId } = attempt.order;
  if (runs.has(refId)) return runs.get(refId).outcome;

  const run = { attempt, isNew, token: sessionToken() };
  runs.set(refId, run);
  run.outcome = findOutcome(run).then((outcome) => {
    record(run, { outcome });
    runs.delete(refId);
    return outcome;
  });
  return run.outcome;
}

/**
 * Pays for a reservation or a tournament entry. While an earlier attempt for it is unresolved, this
 * joins that one. An unknown outcome keeps it waiting.
 * @param {'reservation' | 'tournament'} purpose
 * @param {number} amountKRW what the player saw; the server refuses any other amount
 * @param {{termsVersion?: string, screen?: {name: string, params: object}}} [context]
 * @returns {Promise<Outcome>} never rejects
 */
export function startPayment(purpose, refId, amountKRW, context = {}) {
  const earlier = savedAttempts()[refId];
  if (earlier && !earlier.outcome) return carryOut(earlier);

  const { termsVersion = TERMS_VERSION, screen } = context;
  const order = { purpose, refId, amountKRW, termsVersion };
  return carryOut({ key: newUuid(), order, screen }, { isNew: true });
}

/** Picks up the player's unresolved attempts. Returns a function that puts all attempts down. */
export function resumePayments() {
  for (const attempt of Object.values(savedAttempts())) {
    if (!attempt.outcome) carryOut(attempt);
  }
  return () => {
    runs.forEach(({ timer }) => clearTimeout(timer));
    runs.clear();
  };
}
