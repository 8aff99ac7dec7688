import { useMutation, useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { sendWithSavedKey } from '../services/requestKeys';
import {
  cancelReservation,
  changeReservation,
  fetchReservation,
} from '../services/reservations.api';
import { useStoreReservation } from './useReservations';

const TOUCHED = [cacheKeys.reservations, cacheKeys.payments, cacheKeys.allAvailability];

/** A write whose lost answer is asked for once more, under the same key. */
function useReservationEdit(action, reservationId, send) {
  const queryClient = useQueryClient();
  const storeReservation = useStoreReservation();

  return useMutation({
    mutationFn: (request) =>
      sendWithSavedKey(action, { reservationId, request }, async (key, repeated) => {
        const edited = await send(request, key);
        // A repeat replays the first answer, which may be out of date by now.
        return repeated ? fetchReservation(reservationId) : edited;
      }),
    retry: (failures, error) => failures < 1 && error.outcomeUnknown,
    onSuccess: storeReservation,
    onSettled: () => TOUCHED.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
  });
}

/** A mutation that takes the wanted slot with the `differenceKRW` that the player saw. */
export const useChangeReservation = (reservationId) =>
  useReservationEdit('change', reservationId, (change, key) => {
    const { bayId, start, durationMin, players, differenceKRW } = change;
    const slot = { bayId, start, durationMin, players };
    return changeReservation(reservationId, { ...slot, expectedDifferenceKRW: differenceKRW }, key);
  });

/** A mutation that takes the refund that the player saw. */
export const useCancelReservation = (reservationId) =>
  useReservationEdit('cancel', reservationId, (refundKRW, key) =>
    cancelReservation(reservationId, refundKRW, key),
  );
