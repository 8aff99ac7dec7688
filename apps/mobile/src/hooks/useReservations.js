import { cacheKeys } from '../constants/cacheKeys.constants';
import { http } from '../services/http';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

export const useReservationList = (view) =>
  usePagedQuery({
    queryKey: cacheKeys.reservationList(view),
    fetchPage: (cursor) => http.get('/reservations', { params: { view, cursor } }),
  });

export const useReservation = (id) =>
  useScreenQuery({
    queryKey: cacheKeys.reservation(id),
    queryFn: () => http.get(`/reservations/${id}`),
  });
