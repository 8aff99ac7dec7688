import { everyDay, rate } from '../../../../packages/domain/test/support/venues.js';
import { bodyOf, kst } from './server.js';

export { everyDay, rate };

/** Open 10:00–22:00. Weekdays cost 6,000 a half-hour and 8,000 from 18:00; weekends 9,000. */
export const venueBody = (fields) => ({
  name: '시험점',
  address: '서울특별시 중구 예시로 1',
  lat: 37.5665,
  lng: 126.978,
  phone: '02-0000-0000',
  hours: everyDay('10:00', '22:00'),
  bays: [{ name: '1번' }, { name: '2번' }, { name: '3번' }],
  rates: [
    rate('weekday', '00:00', '18:00', 6000),
    rate('weekday', '18:00', '24:00', 8000),
    rate('weekend', '00:00', '24:00', 9000),
  ],
  ...fields,
});

export const addVenue = async (admin, fields) =>
  bodyOf(await admin.post('/staff/venues', venueBody(fields)), 201);

/** 90 minutes at 14:00 on a Friday in the first bay: 18,000 won. */
export const slotAt = (venue, fields) => ({
  bayId: venue.bays[0].id,
  start: kst('2027-01-08 14:00'),
  durationMin: 90,
  players: 2,
  ...fields,
});

export const hold = async (player, venue, fields) =>
  bodyOf(await player.post('/reservations', slotAt(venue, fields)), 201);

/** Makes a payment attempt, and returns it unconfirmed. */
export const attempt = async (player, refId, amountKRW, purpose = 'reservation') =>
  bodyOf(await player.post('/payments', { purpose, refId, amountKRW }), 201);

export const confirm = async (player, payment) =>
  bodyOf(await player.post(`/payments/${payment.id}/confirm`, {}));

/** Takes the arguments of `attempt`, and returns the payment after confirming it. */
export const pay = async (player, ...order) => confirm(player, await attempt(player, ...order));

export const reread = async (player, reservation) =>
  bodyOf(await player.get(`/reservations/${reservation.id}`));

/** Holds and pays, and returns the confirmed reservation. */
export async function book(player, venue, fields) {
  const held = await hold(player, venue, fields);
  await pay(player, held.id, held.priceKRW);
  return reread(player, held);
}
