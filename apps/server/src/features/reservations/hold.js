import { sql } from 'kysely';
import { HOLD_MS, MAX_LIVE_HOLDS } from '@screen-park-golf/domain/booking';
import { HOUR_MS } from '@screen-park-golf/domain/time';
import { conflict } from '../../http/errors.js';
import { lockForBay, occupying, quoteSlot } from './occupancy.js';
import { presentReservation } from './present.js';

/**
 * Holds a slot for a player, whose row the caller has locked.
 * @param {{bayId: string, start: Date, durationMin: number, players: number}} slot
 */
export async function holdSlot({ clock }, trx, userId, slot) {
  const { bayId, start, durationMin, players } = slot;
  const venue = await lockForBay(trx, bayId, clock.now());
  const now = clock.now();
  const { blockPrices, priceKRW } = quoteSlot(venue, slot, now);

  const expiresAt = new Date(+now + HOLD_MS);
  // No live hold started an hour ago, and that bound lets the count skip the player's history.
  const insert = sql`
    insert into reservations (user_id, venue_id, bay_id, start_at, duration_min, players,
      block_prices, price_krw, status, hold_expires_at, held_until, created_at)
    values (${userId}, ${venue.id}, ${bayId}, ${start}, ${durationMin}, ${players},
      ${blockPrices}, ${priceKRW}, 'pending_payment', ${expiresAt}, ${expiresAt}, ${now})
    returning *, (select count(*) from reservations
      where user_id = ${userId} and start_at > ${new Date(now - HOUR_MS)} and held_until > ${now}) as other_holds`;
  const [{ otherHolds, ...row }] = (await occupying(insert.execute(trx))).rows;
  if (otherHolds >= MAX_LIVE_HOLDS) {
    throw conflict('too_many_holds', `Pay for or release one of your ${MAX_LIVE_HOLDS} holds.`);
  }

  const bayName = venue.bays.find((bay) => bay.id === bayId).name;
  return presentReservation({ ...row, venueName: venue.name, bayName }, { now });
}
