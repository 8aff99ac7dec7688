import { hash } from 'node:crypto';
import { z } from 'zod';
import { DAY_MS } from '@screen-park-golf/domain/time';
import { unauthorized, unprocessable } from './errors.js';

/** The `headers` schema of a route that uses `writeOnce`. */
export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

const oldestKept = (clock) => new Date(clock.now() - DAY_MS);

/** Makes one user's writes take turns. Always the first lock of a transaction. */
export async function lockUser(trx, userId) {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(unauthorized);
}

function remember(db, record, result) {
  const values = { ...record, result: JSON.stringify(result) };
  return db
    .insertInto('idempotencyKeys')
    .values(values)
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet(values))
    .execute();
}

/**
 * Runs a write in one transaction with its `Idempotency-Key`, so that a repeat replays the first
 * result. A refusal rolls back and is not remembered. Results are stored: keep personal data out.
 * @param {(trx: object) => Promise<object>} effect
 * @param {(result: object) => Promise<object>} [afterCommit] work that must be outside the
 *   transaction, such as sending a refund; what it returns replaces the result
 */
export async function writeOnce({ db, clock }, request, effect, afterCommit) {
  const key = request.headers['idempotency-key'];
  const record = key && {
    userId: request.user.id,
    key,
    fingerprint: hash('sha256', JSON.stringify([request.method, request.url, request.body])),
    createdAt: clock.now(),
  };

  const { result, replayed } = await db.transaction().execute(async (trx) => {
    await lockUser(trx, request.user.id);
    const first =
      record &&
      (await trx
        .selectFrom('idempotencyKeys')
        .select(['fingerprint', 'result'])
        .where('userId', '=', record.userId)
        .where('key', '=', key)
        .where('createdAt', '>', oldestKept(clock))
        .executeTakeFirst());
    if (first && first.fingerprint !== record.fingerprint) {
      throw unprocessable('idempotency_key_reused', 'This key was used for another request.');
    }
    if (first) return { result: first.result, replayed: true };

    const result = await effect(trx);
    if (record) await remember(trx, record, result);
    return { result, replayed: false };
  });
  if (replayed || !afterCommit) return result;

  const finalResult = await afterCommit(result);
  if (record) await remember(db, record, finalResult);
  return finalResult;
}

export const forgetOldKeys = ({ db, clock }) =>
  db.deleteFrom('idempotencyKeys').where('createdAt', '<=', oldestKept(clock)).execute();
