import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.constants';
import { useErrorText } from '../../hooks/useErrorText';
import { useHoldSlot } from '../../hooks/useHoldSlot';
import { useChangeReservation } from '../../hooks/useReservationEdits';

const SLOT_IS_GONE = ['slot_taken', 'not_bookable', 'amount_changed'];

/**
 * The button after an expired hold: it holds the same slot again or, once that has proved
 * impossible, leads to choosing another.
 * @param {object} [change] the lapsed change, if that is what was being paid for
 */
export function useRenewal(reservation, change) {
  const { t } = useTranslation('checkout');
  const errorText = useErrorText('checkout');
  const navigation = useNavigation();
  const holdAgain = useHoldSlot();
  const changeAgain = useChangeReservation(reservation.id);
  const { error, isPending, mutate } = change ? changeAgain : holdAgain;
  const slot = change ?? reservation;

  const renew = () =>
    mutate(slot, { onSuccess: ({ id }) => navigation.setParams({ reservationId: id }) });

  const chooseAnother = () =>
    navigation.popTo(ROUTES.Booking, {
      venueId: reservation.venueId,
      start: slot.start,
      durationMin: slot.durationMin,
      players: slot.players,
      ...(change && { changeOf: reservation.id }),
    });

  const gone = SLOT_IS_GONE.includes(error?.code);
  return {
    label: t(gone ? 'chooseAnother' : 'holdAgain'),
    onPress: gone ? chooseAnother : renew,
    busy: isPending,
    error: error && errorText(error),
  };
}
