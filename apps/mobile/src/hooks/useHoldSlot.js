import { hasSameTimes } from '@screen-park-golf/domain/cancellation';
import { toIso } from '@screen-park-golf/domain/time';
import { useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { withBaysTaken } from '../helpers/bookingTimes.helper';
import { sendWithSavedKey, useUnansweredWrites } from '../services/requestKeys';
import { fetchReservation, holdSlot, releaseHold } from '../services/reservations.api';
import { useReservationWrite, useStoreReservation } from './useReservations';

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

/** A mutation that holds `{bayId, start, durationMin, players}` and gives the reservation. */
export const useHoldSlot = () => useReservationWrite(hold);

/** A mutation that takes a reservation's id and lets go of its unpaid hold or unpaid change. */
export function useReleaseHold() {
  const queryClient = useQueryClient();

  return useReservationWrite(async (reservationId) => {
    const released = await release(reservationId);
    // Until the times are read again, the released one would look like somebody else's.
    await queryClient.invalidateQueries({ queryKey: cacheKeys.allAvailability });
    return released;
  });
}

/**
 * A mutation that holds the first of `bayIds` that nobody has taken meanwhile. It takes
 * `{bayIds, start, durationMin, players}`, and as `replacing` an unpaid hold to release first.
 */
export function useHoldFirstFreeBay(venueId, date) {
  const queryClient = useQueryClient();
  const storeReservation = useStoreReservation();

  return useReservationWrite(async ({ bayIds, replacing, ...slot }) => {
    if (replacing) storeReservation(await release(replacing.id));

    let refusal;
    for (const bayId of bayIds) {
      try {
        return await hold({ ...slot, bayId });
      } catch (error) {
        if (error.code !== 'slot_taken') throw error;
        refusal = error;
      }
    }
    queryClient.setQueryData(
      cacheKeys.availability(venueId, date),
      (day) => day && withBaysTaken(day, { start: slot.start, bayIds }),
    );
    throw refusal;
  });
}

/**
 * The slot of a hold that was sent and never answered. It may look taken and yet be the player's,
 * so it stays on offer until it is sent again or turns up among their `reservations`.
 */
export function useUnansweredHold(reservations) {
  const slot = useUnansweredWrites((writes) => writes.hold?.request);
  const isSlot = (reservation) =>
    reservation.bayId === slot.bayId && hasSameTimes(reservation, slot);
  return slot && !reservations.some(isSlot) ? slot : undefined;
}
