import { http, withRequestKey } from './http';

const reservationPath = (reservationId) => `/reservations/${encodeURIComponent(reservationId)}`;
const venuePath = (venueId) => `/venues/${encodeURIComponent(venueId)}`;

export const fetchCalendar = (venueId, signal) =>
  http.get(`${venuePath(venueId)}/calendar`, { signal });

export const fetchDayAvailability = (venueId, date, signal) =>
  http.get(`${venuePath(venueId)}/availability`, { params: { date }, signal });

/** @param {'upcoming' | 'past'} view */
export const fetchReservations = (view, cursor, signal) =>
  http.get('/reservations', { params: { view, cursor }, signal });

export const fetchReservation = (reservationId, signal) =>
  http.get(reservationPath(reservationId), { signal });

export const fetchCancellationQuote = (reservationId, signal) =>
  http.get(`${reservationPath(reservationId)}/cancellation`, { signal });

/** @param {{bayId: string, start: string, durationMin: number, players: number}} slot */
export const postHold = (slot, key) => http.post('/reservations', slot, withRequestKey(key));

/** @param {object} change any of a slot's fields, and `expectedDifferenceKRW` */
export const patchReservation = (reservationId, change, key) =>
  http.patch(reservationPath(reservationId), change, withRequestKey(key));

export const postCancellation = (reservationId, expectedRefundKRW, key) =>
  http.post(`${reservationPath(reservationId)}/cancel`, { expectedRefundKRW }, withRequestKey(key));

export const postRelease = (reservationId, key) =>
  http.post(`${reservationPath(reservationId)}/release`, {}, withRequestKey(key));
