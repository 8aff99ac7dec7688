import { useTranslation } from 'react-i18next';
import { WithReservation } from '../Reservations/WithReservation';
import { ReservationCheckout } from './ReservationCheckout';

export function CheckoutScreen({ route }) {
  const { t } = useTranslation('checkout');

  return (
    <WithReservation reservationId={route.params.reservationId} title={t('title')}>
      {(reservation) => <ReservationCheckout key={reservation.id} reservation={reservation} />}
    </WithReservation>
  );
}
