import { hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '@screen-park-golf/domain/time';
import { batched } from '../../db/batch.js';

const SESSION_IDLE_MS = 90 * DAY_MS;

const hashOf = (token) => hash('sha256', token);
const idleLimit = (now) => new Date(now - SESSION_IDLE_MS);

/** Starts a session and returns its token, of which only the hash is stored. */
export async function startSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** For each token's hash, in order, the user of its live session. */
async function readSessions({ db, clock }, tokenHashes) {
  // The subquery hides the list's length, or PostgreSQL would plan each call afresh.
  const { rows } = await sql`
    select token_hash, last_used_at, users.id, role,
      array(select venue_id::text from staff_venues where user_id = users.id) as venue_ids
    from sessions join users on users.id = sessions.user_id
    where token_hash = any(array(select unnest(${tokenHashes}::text[])))
      and last_used_at > ${idleLimit(clock.now())}
  `.execute(db);
  const byHash = new Map(rows.map(({ tokenHash, ...user }) => [tokenHash, user]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
}

/**
 * Finds the user behind a token, read afresh so that a role change applies at once.
 * @returns {(token: string) => Promise<{id: string, role: string, venueIds: string[]} | undefined>}
 */
export function createSessionReader(ctx) {
  const { db, clock } = ctx;
  const readSession = batched((tokenHashes) => readSessions(ctx, tokenHashes));

  return async (token) => {
    const tokenHash = hashOf(token);
    const user = await readSession(tokenHash);
    const now = clock.now();
    // Noted once an hour at most, so that reads do not each become a write.
    if (user && now - user.lastUsedAt >= HOUR_MS) {
      await db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('tokenHash', '=', tokenHash)
        .execute();
    }
    return user;
  };
}

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();

export const forgetIdleSessions = ({ db, clock }) =>
  db.deleteFrom('sessions').where('lastUsedAt', '<=', idleLimit(clock.now())).execute();
