import { isUpcoming } from '@screen-park-golf/domain/booking';
import { MINUTE_MS } from '@screen-park-golf/domain/time';
import { useEffect } from 'react';
import { pagedItems } from '../helpers/paging.helper';
import { unpaidHoldOf } from '../helpers/reservation.helper';
import { useRefreshBookings, useReservationList } from './useReservations';
import { useServerNow } from './useServerNow';

const SECOND_MS = 1000;

/**
 * The player's upcoming reservations as they stand now. One that lapses or ends leaves the list by
 * the clock alone, also offline. `unpaid` are those with a hold or a change still to pay for.
 * @returns {{query: object, now: number, reservations: object[], unpaid: object[]}}
 */
export function useUpcoming() {
  const query = useReservationList('upcoming');
  const refreshBookings = useRefreshBookings();
  const listed = pagedItems(query.data);
  const countingDown = listed.some(
    (item) => item.status === 'pending_payment' || item.pendingChange,
  );
  const now = useServerNow(countingDown ? SECOND_MS : MINUTE_MS);

  const reservations = listed.filter((reservation) => isUpcoming(reservation, now));
  const someEnded = reservations.length < listed.length;
  useEffect(() => {
    if (someEnded) refreshBookings();
  }, [someEnded, refreshBookings]);

  const unpaid = reservations.filter((reservation) => unpaidHoldOf(reservation, now));
  return { query, now, reservations, unpaid };
}
