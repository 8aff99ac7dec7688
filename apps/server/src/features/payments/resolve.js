import { sql } from 'kysely';
import pMap from 'p-map';
import { CAPTURE_GRACE_MS } from '@screen-park-golf/domain/booking';
import { invalid, notFound } from '../../http/errors.js';
import { GATEWAY_CONCURRENCY, askGateway, gatewayUnavailable } from './gateway-calls.js';
import { settle } from './settle.js';

/** Looks a pending attempt up or, once its time is over, voids it. */
export async function resolveAttempt(ctx, payment) {
  const giveUpAt = +payment.holdExpiresAt + (payment.captureStartedAt ? CAPTURE_GRACE_MS : 0);
  const call = ctx.clock.now() >= giveUpAt ? 'void' : 'lookUp';
  await settle(ctx, payment, await askGateway(ctx, call, payment.id));
}

/** Resolves every attempt that is in capture or has outlived its hold. */
export async function resolvePendingAttempts(ctx) {
  const pending = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('status', '=', sql.lit('pending'))
    .where((where) =>
      where('captureStartedAt', 'is not', null).or('holdExpiresAt', '<=', ctx.clock.now()),
    )
    .orderBy('seq')
    .execute();
  await pMap(pending, (payment) => resolveAttempt(ctx, payment), {
    concurrency: GATEWAY_CONCURRENCY,
    stopOnError: false,
  });
}

/**
 * A notice only says which order to ask the gateway about, so a forged one can move nothing.
 * @param {{headers: object, body: string}} notice as it arrived
 */
export async function receiveNotice(ctx, notice) {
  const orderId = (await ctx.gateway.readNotice(notice))?.orderId;
  if (!/^[0-9a-f]{32}$/.test(orderId)) throw invalid('body', 'is not a notice from the gateway');

  const payment = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => notFound('payment'));
  const outcome = await askGateway(ctx, 'lookUp', payment.id);
  if (outcome.state === 'unknown') throw gatewayUnavailable();
  await settle(ctx, payment, outcome);
}
