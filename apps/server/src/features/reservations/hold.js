import { sql } from 'kysely';
import { HOLD_MS, MAX_LIVE_HOLDS } from '@screen-park-golf/domain/booking';
import { conflict } from '../../http/errors.js';
import { lockVenueOfBay } from '../venues/catalog.js';
import { expireHolds, occupying, quoteSlot } from './occupancy.js';
import { presentReservation } from './present.js';

async function assertRoomForHold(trx, userId, now) {
  const { rows } = await sql`
    select count(*) from reservations
    where status = 'pending_payment' and user_id = ${userId} and held_until > ${now}
  `.execute(trx);
  if (rows[0].count >= MAX_LIVE_HOLDS) {
    throw conflict('too_many_holds', `Pay for or release one of your ${MAX_LIVE_HOLDS} holds.`);
  }
}

/**
 * Holds a slot for a player, whose row the caller has locked.
 * @param {{bayId: string, start: Date, durationMin: number, players: number}} slot
 */
export async function holdSlot({ clock }, trx, userId, slot) {
  const venue = await lockVenueOfBay(trx, slot.bayId);
  const now = clock.now();
  const { blockPrices, priceKRW } = quoteSlot(venue, slot, now);
  await assertRoomForHold(trx, userId, now);
  await expireHolds(trx, venue.id, now);

  const holdExpiresAt = new Date(+now + HOLD_MS);
  const row = await occupying(
    trx
      .insertInto('reservations')
      .values({
        userId,
        venueId: venue.id,
        bayId: slot.bayId,
        startAt: slot.start,
        durationMin: slot.durationMin,
        players: slot.players,
        blockPrices,
        priceKRW,
        status: 'pending_payment',
        holdExpiresAt,
        heldUntil: holdExpiresAt,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  const bayName = venue.bays.find((bay) => bay.id === slot.bayId).name;
  return presentReservation({ ...row, venueName: venue.name, bayName }, { now });
}
