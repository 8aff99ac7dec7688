import { sql } from 'kysely';
import { lockAndExpire } from './occupancy.js';
import { endsAt } from './queries.js';

// Reads already go by the clock. These jobs only bring the stored rows into line.

export async function expireAllHolds({ db, clock }) {
  const now = clock.now();
  const { rows } = await sql`
    select venue_id from reservations where status = 'pending_payment' and held_until <= ${now}
    union
    select venue_id from reservation_changes where status = 'pending' and held_until <= ${now}
  `.execute(db);
  for (const { venueId } of rows) await lockAndExpire(db, venueId, now);
}

export function completeReservations({ db, clock }) {
  const now = clock.now();
  return sql`
    update reservations set status = 'completed' where id in (
      select id from reservations
      where status = 'confirmed' and start_at < ${now} and ${endsAt} <= ${now}
      for no key update skip locked)
  `.execute(db);
}
