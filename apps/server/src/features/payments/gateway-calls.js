import { Refusal } from '../../http/errors.js';

const GATEWAY_TIMEOUT_MS = 10_000;

/** How many orders background work takes to the gateway at once. */
export const GATEWAY_CONCURRENCY = 8;

/** An attempt's UUID without hyphens, which fits the Korean gateways' rules for order ids. */
export const orderIdOf = (paymentId) => paymentId.replaceAll('-', '');

/** Makes one call to the gateway about an attempt. Never call it inside a transaction. */
export const callGateway = async ({ gateway }, call, paymentId, details) =>
  gateway[call]({
    ...details,
    orderId: orderIdOf(paymentId),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });

/**
 * Asks for an attempt's outcome. No answer is not a failure, since the money may have moved.
 * @param {'confirm' | 'lookUp' | 'void'} call
 * @returns {Promise<import('../../gateways/index.js').Outcome | {state: 'unknown'}>}
 */
export async function askGateway(ctx, call, paymentId, details) {
  try {
    return await callGateway(ctx, call, paymentId, details);
  } catch (err) {
    ctx.log.warn({ err, call, paymentId }, 'gateway gave no answer');
    return { state: 'unknown' };
  }
}

export const gatewayUnavailable = () =>
  new Refusal(503, 'gateway_unavailable', 'The payment gateway did not answer. Try again.');
