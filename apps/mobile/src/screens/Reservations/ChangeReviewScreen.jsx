import { useTranslation } from 'react-i18next';
import { AwaitedPage } from '../../components/AwaitedPage';
import { useReservation } from '../../hooks/useReservations';
import { useSlotQuote } from '../../hooks/useSlotQuote';
import { ChangeReview } from './ChangeReview';

export function ChangeReviewScreen({ route }) {
  const { t } = useTranslation('reservationDetail');
  const { reservationId, ...slot } = route.params;
  const current = useReservation(reservationId);
  const quote = useSlotQuote(current.data?.venueId, slot);

  return (
    <AwaitedPage query={current.data ? quote : current} title={t('review.title')}>
      {(wanted) => <ChangeReview reservation={current.data} wanted={wanted} />}
    </AwaitedPage>
  );
}
