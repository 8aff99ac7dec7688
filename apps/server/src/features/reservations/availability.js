import { sql } from 'kysely';
import { BOOKING_DAYS_AHEAD } from '@screen-park-golf/domain/booking';
import { dayTypeOn } from '@screen-park-golf/domain/pricing';
import {
  availabilityOf,
  bookableDates,
  planDay,
  summariseDay,
} from '@screen-park-golf/domain/slots';
import { DAY_MS, koreanDate, koreanInstant } from '@screen-park-golf/domain/time';
import { notFound } from '../../http/errors.js';
import { venueAt } from '../venues/catalog.js';

/**
 * A venue and what occupies its bays on some consecutive opening days, in one round trip.
 * An opening day can run into the next date, and a block can have begun the day before.
 */
async function readOccupancy(db, venueId, { firstDate, days }, now) {
  const from = koreanInstant(firstDate);
  const { rows } = await sql`
    select id, revision, (
      select coalesce(json_agg(json_build_array(
        bay_id, date_part('epoch', start_at), date_part('epoch', end_at))), '[]')
      from occupancy
      where venue_id = venues.id
        and start_at > ${new Date(from - DAY_MS)} and start_at < ${new Date(from + (days + 1.1) * DAY_MS)}
        and (held_until is null or held_until > ${now})) as taken
    from venues where id = ${venueId} and not archived
  `.execute(db);
  if (rows.length === 0) throw notFound('venue');
  return {
    venue: await venueAt(db, rows[0]),
    taken: rows[0].taken.map(([bayId, start, end]) => ({
      bayId,
      start: start * 1000,
      end: end * 1000,
    })),
  };
}

/** Each half-hour of one opening day: its price, and whether each bay is free. */
export async function dayAvailability({ db, clock }, venueId, date) {
  const span = { firstDate: date, days: 1 };
  const { venue, taken } = await readOccupancy(db, venueId, span, clock.now());
  const { bays, slots, following } = availabilityOf(planDay(venue, date), venue.bays, taken);
  const dated = (block) => ({ ...block, start: new Date(block.start) });
  return {
    venueId,
    date,
    dayType: dayTypeOn(venue, date),
    holiday: venue.holidays[date] ?? null,
    bays,
    slots: slots.map(dated),
    following: following.map(dated),
  };
}

/** Every bookable date with its mark for the date strip. */
export async function bookingCalendar({ db, clock }, venueId) {
  const now = clock.now();
  const span = { firstDate: koreanDate(now - DAY_MS), days: BOOKING_DAYS_AHEAD + 2 };
  const { venue, taken } = await readOccupancy(db, venueId, span, now);
  const days = bookableDates(venue, now).map((date) => ({
    date,
    holiday: venue.holidays[date] ?? null,
    ...summariseDay(availabilityOf(planDay(venue, date), venue.bays, taken), +now),
  }));
  return { venueId, today: koreanDate(now), days };
}
