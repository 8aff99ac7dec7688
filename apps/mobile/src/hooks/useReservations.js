import { toMs } from '@screen-park-golf/domain/time';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { pagedItems } from '../helpers/paging.helper';
import { listWithReservation } from '../helpers/reservation.helper';
import { queryClient } from '../services/queryCache';
import { fetchReservation, fetchReservations } from '../services/reservations.api';
import { serverNow } from '../services/serverClock';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const VIEWS = ['upcoming', 'past'];

/**
 * An infinite query of the player's reservations.
 * @param {'upcoming' | 'past'} view
 */
export function useReservationList(view) {
  async function fetchPage(cursor, signal) {
    const askedAt = Date.now();
    const page = await fetchReservations(view, cursor, signal);
    // Offline, a reservation opened earlier must not look older than its row in the list.
    for (const reservation of page.items) {
      const queryKey = cacheKeys.reservation(reservation.id);
      if (queryClient.getQueryState(queryKey)?.dataUpdatedAt < askedAt) {
        queryClient.setQueryData(queryKey, reservation);
      }
    }
    return page;
  }

  return usePagedQuery({ queryKey: cacheKeys.reservationList(view), fetchPage });
}

/** The reservation that the player made most recently, on any phone, or undefined. */
export function useLastReservation() {
  const lists = [useReservationList('upcoming'), useReservationList('past')];
  return lists
    .flatMap(({ data }) => pagedItems(data))
    .sort((a, b) => toMs(b.createdAt) - toMs(a.createdAt))[0];
}

function findListed(reservationId) {
  return VIEWS.flatMap((view) =>
    pagedItems(queryClient.getQueryData(cacheKeys.reservationList(view))),
  ).find(({ id }) => id === reservationId);
}

/** One reservation. A copy in either list shows at once, also offline, and is then refreshed. */
export function useReservation(reservationId, options) {
  return useScreenQuery({
    queryKey: cacheKeys.reservation(reservationId),
    queryFn: ({ signal }) => fetchReservation(reservationId, signal),
    enabled: Boolean(reservationId),
    initialData: () => findListed(reservationId),
    initialDataUpdatedAt: 0,
    ...options,
  });
}

/** Shows a reservation returned by a write on every screen at once, ahead of the refetch. */
export function storeReservation(reservation) {
  const queryKey = cacheKeys.reservation(reservation.id);
  // A read that began before the write would put the old state back.
  queryClient.cancelQueries({ queryKey });
  queryClient.cancelQueries({ queryKey: cacheKeys.reservationLists });

  queryClient.setQueryData(queryKey, reservation);
  for (const view of VIEWS) {
    queryClient.setQueryData(
      cacheKeys.reservationList(view),
      (list) => list && listWithReservation(list, view, reservation, serverNow()),
    );
  }
}
