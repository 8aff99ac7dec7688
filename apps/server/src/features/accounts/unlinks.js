import { sql } from 'kysely';
import { MINUTE_MS } from '@screen-park-golf/domain/time';

const RETRY_MS = 5 * MINUTE_MS;
// Few enough to send together, so that a hanging Kakao delays a sweep by one time-out.
const BATCH_SIZE = 8;

/** Notes an unlink in the transaction that deletes the account, so that no outage can lose it. */
export const orderUnlink = (trx, kakaoId, now) =>
  trx
    .insertInto('kakaoUnlinks')
    .values({ kakaoId, nextTryAt: now })
    .onConflict((noted) => noted.doNothing())
    .execute();

/** For an unlink that is done, or whose owner has signed in again. */
export const forgetUnlink = (db, kakaoId) =>
  db.deleteFrom('kakaoUnlinks').where('kakaoId', '=', kakaoId).execute();

/** Sends the unlinks that are due. Each one's next try is booked first, so one process sends it. */
export async function sendDueUnlinks({ db, clock, kakao, log }) {
  if (!kakao) return;
  const now = clock.now();
  const { rows } = await sql`
    update kakao_unlinks set next_try_at = ${new Date(now.getTime() + RETRY_MS)}
    where kakao_id = any(array(
      select kakao_id from kakao_unlinks where next_try_at <= ${now}
      order by next_try_at limit ${BATCH_SIZE} for update skip locked))
    returning kakao_id
  `.execute(db);

  const send = ({ kakaoId }) =>
    kakao.unlink(kakaoId).then(
      () => forgetUnlink(db, kakaoId),
      (err) => log.warn({ err }, 'Kakao unlink not confirmed; it will be retried'),
    );
  await Promise.all(rows.map(send));
}
