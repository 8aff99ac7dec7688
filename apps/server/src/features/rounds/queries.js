import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { COMPARED_ROUNDS, parsFor, toParPerNine } from '@screen-park-golf/domain/scoring';
import { notFound } from '../../http/errors.js';
import { fetchPageByTime } from '../../http/paging.js';

// A companion who left the round or deleted their account has no nickname in it.
const playersOfRound = sql`(
  select json_agg(json_build_object(
    'id', player.id, 'roundId', round_id, 'userId', user_id, 'guestName', guest_name,
    'nickname', (select nickname from users where users.id = user_id and not departed),
    'departed', departed, 'strokes', strokes, 'total', total, 'toPar', to_par) order by position)
  from round_players player where round_id = rounds.id)`.as('players');

/** Rounds with their players and names. Add conditions, then pass each row to `presentRound`. */
export const selectRounds = (db) =>
  db
    .selectFrom('rounds')
    .selectAll('rounds')
    .select([
      playersOfRound,
      sql`(select name from venues where id = rounds.venue_id)`.as('venueName'),
      sql`(select name from courses where id = rounds.course_id)`.as('courseName'),
      sql`(select pars from courses where id = rounds.course_id)`.as('pars'),
    ]);

/** A row of `selectRounds`, ready for `roundSchema`. */
export const presentRound = (row) => ({
  ...row,
  pars: parsFor(row, row.holes),
  syncState: 'synced',
});

/** A digest of what a player says about a round. Unlike `updatedAt`, it cannot be faked. */
export function versionOf({ venueId, courseId, reservationId, tournamentId, playedAt, players }) {
  const place = [venueId, courseId, reservationId, tournamentId, playedAt];
  const scores = players.map(({ userId, guestName, strokes }) => [userId, guestName, strokes]);
  return hash('sha256', JSON.stringify([place, scores]));
}

/** The round with this id, if there is one. */
export async function readRound(db, id) {
  const row = await selectRounds(db).where('id', '=', id).executeTakeFirst();
  return row && presentRound(row);
}

/** As `readRound`, locked for the rest of the transaction. */
export async function lockRound(trx, id) {
  // Two statements: one that had waited for the lock would still see the players from before.
  await trx.selectFrom('rounds').select('id').where('id', '=', id).forUpdate().execute();
  return readRound(trx, id);
}

/** Refuses, as not found, unless the user plays in the round. */
export function assertPlaysIn(round, userId) {
  const plays = round?.players.some((player) => player.userId === userId && !player.departed);
  if (!plays) throw notFound('round');
}

/** The rounds that a user plays in, as rows of `round_players`. */
const scoresOf = (db, userId) =>
  db.selectFrom('roundPlayers').where('userId', '=', userId).where('departed', '=', false);

async function latestRounds(db, scores, paging) {
  const sortKey = ['playedAt', 'roundId'];
  const page = await fetchPageByTime(scores.select(sortKey), sortKey, 'desc', paging);
  const rows = await selectRounds(db)
    .where('id', '=', sql`any(${page.items.map(({ roundId }) => roundId)})`)
    .orderBy('playedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return { ...page, items: rows.map(presentRound) };
}

/** One page of a player's own and shared rounds, latest first. */
export const listRounds = (db, userId, paging) => latestRounds(db, scoresOf(db, userId), paging);

/** The complete rounds that a round played at `before` is compared with. */
export async function previousRounds(db, userId, { courseId, holes, before }) {
  const scores = scoresOf(db, userId)
    .where('courseId', '=', courseId)
    .where('holes', '=', holes)
    .where('complete', '=', true)
    .where('playedAt', '<', before);
  return { ...(await latestRounds(db, scores, { limit: COMPARED_ROUNDS })), nextCursor: null };
}

/** A player's average over all their complete rounds. */
export async function averageOf(db, userId) {
  const { rounds, ...sums } = await scoresOf(db, userId)
    .where('complete', '=', true)
    .select(({ fn }) => [
      fn.countAll().as('rounds'),
      fn.sum('toPar').as('toPar'),
      fn.sum('holes').as('holes'),
    ])
    .executeTakeFirstOrThrow();
  return { rounds, toParPerNine: rounds > 0 ? toParPerNine(sums) : null };
}
