import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { BOOKING_DAYS_AHEAD } from '@screen-park-golf/domain/booking';
import { dayTypeOn } from '@screen-park-golf/domain/pricing';
import {
  availabilityOf,
  bookableDates,
  planDay,
  summariseDay,
} from '@screen-park-golf/domain/slots';
import { DAY_MS, HOUR_MS, koreanDate, koreanInstant, toIso } from '@screen-park-golf/domain/time';
import { batched } from '../../db/batch.js';
import { notFound } from '../../http/errors.js';
import { venueAt } from '../venues/catalog.js';

// A block can begin a day before a date, and that date's hours and last booking can end a day and
// a little after it.
const REACH_BACK_MS = DAY_MS;
const REACH_ON_MS = DAY_MS + 2 * HOUR_MS;

// Every venue shares the same few thousand half-hours.
const isoOfHalfHour = new LRUCache({ max: 4096, memoMethod: toIso });

/** For each `{venueId, firstDate, days}`: the venue's revision and what occupies its bays. */
async function readSpans({ db, clock }, spans) {
  const asked = spans.map(({ venueId, firstDate, days }) => {
    const from = koreanInstant(firstDate);
    const [after, before] = [from - REACH_BACK_MS, from + days * DAY_MS + REACH_ON_MS];
    return { id: venueId, after: after / 1000, before: before / 1000 };
  });
  const { rows } = await sql`
    select (select revision from venues where id = span.id and not archived) as revision,
      (select coalesce(json_agg(json_build_array(bay_id,
          date_part('epoch', start_at)::bigint, date_part('epoch', end_at)::bigint)), '[]')
        from occupancy
        where venue_id = span.id
          and start_at > to_timestamp(span.after) and start_at < to_timestamp(span.before)
          and (held_until is null or held_until > ${clock.now()})) as taken
    from rows from (json_to_recordset(${JSON.stringify(asked)})
      as (id uuid, after float8, before float8)) with ordinality as span
    order by ordinality
  `.execute(db);
  return rows;
}

/** The reads behind the time grid and the date strip. */
export function createAvailability(ctx) {
  const { db, clock } = ctx;
  const readSpan = batched((spans) => readSpans(ctx, spans));

  async function readOccupancy(span) {
    const { revision, taken } = await readSpan(span);
    if (revision === null) throw notFound('venue');
    return {
      venue: await venueAt(db, { id: span.venueId, revision }),
      taken: taken.map(([bayId, start, end]) => ({ bayId, start: start * 1000, end: end * 1000 })),
    };
  }

  return {
    /** Each half-hour of one opening day: its price, and whether each bay is free. */
    async day(venueId, date) {
      const { venue, taken } = await readOccupancy({ venueId, firstDate: date, days: 1 });
      const { bays, slots, following } = availabilityOf(planDay(venue, date), venue.bays, taken);
      const dated = ({ start, priceKRW, free }) => ({
        start: isoOfHalfHour.memo(start),
        priceKRW,
        free,
      });
      return {
        venueId,
        date,
        dayType: dayTypeOn(venue, date),
        holiday: venue.holidays[date] ?? null,
        bays,
        slots: slots.map(dated),
        following: following.map(dated),
      };
    },

    /** Every bookable date with its mark for the date strip. */
    async calendar(venueId) {
      const now = clock.now();
      const span = { venueId, firstDate: koreanDate(now - DAY_MS), days: BOOKING_DAYS_AHEAD + 2 };
      const { venue, taken } = await readOccupancy(span);
      const days = bookableDates(venue, now).map((date) => ({
        date,
        holiday: venue.holidays[date] ?? null,
        ...summariseDay(availabilityOf(planDay(venue, date), venue.bays, taken), +now),
      }));
      return { venueId, today: koreanDate(now), days };
    },
  };
}
