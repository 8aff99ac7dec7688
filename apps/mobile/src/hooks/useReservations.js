import { toMs } from '@screen-park-golf/domain/time';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { pagedItems } from '../helpers/paging.helper';
import { listWithReservation } from '../helpers/reservation.helper';
import { fetchReservation, fetchReservations } from '../services/reservations.api';
import { serverNow } from '../services/serverClock';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const VIEWS = ['upcoming', 'past'];

/**
 * An infinite query of the player's reservations.
 * @param {'upcoming' | 'past'} view
 */
export function useReservationList(view) {
  const queryClient = useQueryClient();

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

function findListed(queryClient, reservationId) {
  return VIEWS.flatMap((view) =>
    pagedItems(queryClient.getQueryData(cacheKeys.reservationList(view))),
  ).find(({ id }) => id === reservationId);
}

/** One reservation. A copy in either list shows at once, also offline, and is then refreshed. */
export function useReservation(reservationId, options) {
  const queryClient = useQueryClient();

  return useScreenQuery({
    queryKey: cacheKeys.reservation(reservationId),
    queryFn: ({ signal }) => fetchReservation(reservationId, signal),
    enabled: Boolean(reservationId),
    initialData: () => findListed(queryClient, reservationId),
    initialDataUpdatedAt: 0,
    ...options,
  });
}

/** Gives a function that marks the lists and free times as out of date. */
export function useRefreshBookings() {
  const queryClient = useQueryClient();

  return useCallback(() => {
    queryClient.invalidateQueries({ queryKey: cacheKeys.reservationLists });
    queryClient.invalidateQueries({ queryKey: cacheKeys.allAvailability });
  }, [queryClient]);
}

/** Gives a function that shows a reservation returned by a write on every screen at once. */
export function useStoreReservation() {
  const queryClient = useQueryClient();
  const refreshBookings = useRefreshBookings();

  return useCallback(
    (reservation) => {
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
      refreshBookings();
    },
    [queryClient, refreshBookings],
  );
}

/** A mutation whose call answers with a reservation. A failure may mean that the lists are old. */
export const useReservationWrite = (mutationFn) =>
  useMutation({ mutationFn, onSuccess: useStoreReservation(), onError: useRefreshBookings() });
