import { MINUTE_MS, addMinutes, toMs } from './time.js';

export const DURATIONS_MIN = [60, 90, 120];
export const MAX_PLAYERS = 4;
export const BOOKING_DAYS_AHEAD = 30;
export const MAX_LIVE_HOLDS = 4;

/** How long an unpaid slot or tournament place is held. */
export const HOLD_MS = 10 * MINUTE_MS;

/** How long past its end a hold is kept for a capture that began in time. */
export const CAPTURE_GRACE_MS = 90_000;

/** @param {{start: Date|string|number, durationMin: number}} booking */
export const endOf = ({ start, durationMin }) => addMinutes(start, durationMin);

/**
 * A reservation's status at an instant. Holds lapse and bookings complete by the clock alone,
 * whether or not anything has been written since.
 * @param {{status: string, start: Date|string, durationMin: number, heldUntil?: Date|string}} reservation
 */
export function statusAt(reservation, now) {
  const { status, heldUntil } = reservation;
  if (status === 'pending_payment' && toMs(heldUntil) <= toMs(now)) return 'cancelled';
  if (status === 'confirmed' && endOf(reservation) <= toMs(now)) return 'completed';
  return status;
}

/** Whether a reservation belongs under Upcoming: held or confirmed, and not yet over. */
export const isUpcoming = (reservation, now) =>
  ['pending_payment', 'confirmed'].includes(statusAt(reservation, now));

/** Each person's share of a total, rounded up so that the organiser is never short. */
export const sharePerPerson = (totalKRW, people) => Math.ceil(totalKRW / people);
