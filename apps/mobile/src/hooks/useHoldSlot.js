import { toIso } from '@screen-park-golf/domain/time';
import { useMutation } from '@tanstack/react-query';
import { sendWithSavedKey, useUnansweredWrites } from '../services/requestKeys';
import { fetchReservation, holdSlot, releaseHold } from '../services/reservations.api';
import { useRefreshBookings, useStoreReservation } from './useReservations';

async function hold({ bayId, start, durationMin, players }) {
  const slot = { bayId, start: toIso(start), durationMin, players };
  const reservation = await sendWithSavedKey('hold', slot, async (key, repeated) => {
    const held = await holdSlot(slot, key);
    // A repeat replays the first answer, and that hold may have lapsed or been paid since.
    return repeated ? fetchReservation(held.id) : held;
  });
  return reservation.status === 'cancelled' ? hold(slot) : reservation;
}

const release = (reservationId) =>
  sendWithSavedKey('release', { reservationId }, (key) => releaseHold(reservationId, key));

function useReservationWrite(mutationFn) {
  return useMutation({
    mutationFn,
    onSuccess: useStoreReservation(),
    onError: useRefreshBookings(),
  });
}

/** A mutation that holds `{bayId, start, durationMin, players}` and gives the reservation. */
export const useHoldSlot = () => useReservationWrite(hold);

/** A mutation that takes a reservation's id and lets go of its unpaid hold or unpaid change. */
export const useReleaseHold = () => useReservationWrite(release);

/** The slot of a hold that was sent and never answered, which may be the player's already. */
export const useUnansweredHold = () => useUnansweredWrites((writes) => writes.hold?.request);
