import { useTranslation } from 'react-i18next';
import { AwaitedPage } from '../../components/AwaitedPage';
import { useWatchedReservation } from '../../hooks/useWatchedReservation';
import { ReservationCheckout } from './ReservationCheckout';

export function CheckoutScreen({ route }) {
  const { t } = useTranslation('checkout');
  const query = useWatchedReservation(route.params.reservationId);

  return (
    <AwaitedPage query={query} title={t('title')}>
      {(reservation) => <ReservationCheckout key={reservation.id} reservation={reservation} />}
    </AwaitedPage>
  );
}
