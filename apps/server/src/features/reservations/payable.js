import { TERMS_VERSION } from '@screen-park-golf/domain/cancellation';
import { blockPricesFor } from '@screen-park-golf/domain/slots';
import { moveReservation } from './change.js';
import { isBayOpen } from './occupancy.js';
import { withTimes } from './present.js';
import { lockVenueOfReservation } from './queries.js';

/** @param {string} table where the row is: a first booking and a change are held alike */
function holdOn(venue, table, row, amountKRW) {
  const stillOffered = isBayOpen(venue, row.bayId) && blockPricesFor(venue, withTimes(row));
  return {
    id: row.id,
    amountKRW,
    expiresAt: row.holdExpiresAt,
    heldUntil: row.heldUntil,
    obstacle: stillOffered ? undefined : 'bay_unavailable',
    table,
    row,
  };
}

async function findHold(trx, venue, reservation) {
  if (reservation.status === 'pending_payment') {
    return { hold: holdOn(venue, 'reservations', reservation, reservation.priceKRW) };
  }
  if (!reservation.paymentId) return { hold: null, lapsed: true };

  const change = await trx
    .selectFrom('reservationChanges')
    .selectAll()
    .where('reservationId', '=', reservation.id)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (change?.status === 'pending') {
    return { hold: holdOn(venue, 'reservationChanges', change, change.differenceKRW) };
  }
  return { hold: null, lapsed: change?.status === 'expired' || change?.status === 'dropped' };
}

/** @type {import('../payments/payable.js').Payable} */
export const reservationPayable = {
  async lock(trx, id) {
    const venue = await lockVenueOfReservation(trx, id);
    const reservation = await trx
      .selectFrom('reservations')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return {
      userId: reservation.userId,
      venueId: venue.id,
      title: venue.name,
      termsVersion: TERMS_VERSION,
      ...(await findHold(trx, venue, reservation)),
    };
  },

  async keep(trx, { table, id }, heldUntil) {
    await trx.updateTable(table).set({ heldUntil }).where('id', '=', id).execute();
  },

  async fulfil(trx, { table, id, row }, paymentId) {
    const isChange = table === 'reservationChanges';
    await trx
      .updateTable(table)
      .set(isChange ? { status: 'applied' } : { status: 'confirmed', paymentId })
      .set({ heldUntil: null })
      .where('id', '=', id)
      .execute();
    if (isChange) await moveReservation(trx, row);
  },
};
