import { sql } from 'kysely';
import { nicknameKey } from '@screen-park-golf/domain/nickname';
import { assertWorksAt } from '../../http/access.js';

const LAST_CODE_POINT = '\u{10FFFF}';

/**
 * SQL that keeps a list to the venues where the user works. Rows of no venue are admins' alone.
 * @param {string} column holds the row's venue id
 * @param {string} [venueId] narrows it to one of them
 */
export function atOwnVenues(user, column, venueId) {
  if (venueId) {
    assertWorksAt(user, venueId);
    return sql`${sql.ref(column)} = ${venueId}`;
  }
  return user.role === 'admin' ? sql`true` : sql`${sql.ref(column)} = any(${user.venueIds})`;
}

/** SQL for users by the start of a nickname. Unlike LIKE, a range uses the index when prepared. */
export function nicknameStartsWith(typed) {
  const start = nicknameKey(typed);
  return sql`(nickname_key ~>=~ ${start} and nickname_key ~<~ ${start + LAST_CODE_POINT})`;
}
