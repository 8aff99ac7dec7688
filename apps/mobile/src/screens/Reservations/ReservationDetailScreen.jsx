import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitedPage } from '../../components/AwaitedPage';
import { BookingCode } from '../../components/BookingCode';
import { Page } from '../../components/Page';
import { ReservationRecap } from '../../components/ReservationRecap';
import { standingOf, unpaidHoldOf } from '../../helpers/reservation.helper';
import { useIsBeingPaid } from '../../hooks/useIsBeingPaid';
import { useRefreshVisible } from '../../hooks/useRefreshVisible';
import { useServerNow } from '../../hooks/useServerNow';
import { useWatchedReservation } from '../../hooks/useWatchedReservation';
import { BookAgainButton } from '../Booking/BookAgainButton';
import { ShareWithGroupButton } from '../Booking/ShareWithGroupButton';
import { UnpaidHoldCard } from '../Booking/UnpaidHoldCard';
import { OutcomeNotice } from '../Checkout/OutcomeNotice';
import { DirectionsButton } from '../Directions/DirectionsButton';
import { CancelDialog } from './CancelDialog';
import { ChangeOrCancel } from './ChangeOrCancel';
import { MoneyCard } from './MoneyCard';
import { StandingNotice } from './StandingNotice';

function ReservationDetail({ reservation, changedKRW }) {
  const { t } = useTranslation('reservationDetail');
  const now = useServerNow(1000);
  const refresh = useRefreshVisible();
  const checking = useIsBeingPaid(reservation);
  const [cancelling, setCancelling] = useState(false);

  const standing = standingOf(reservation, now);
  const confirmed = standing === 'confirmed';
  const hold = !checking && unpaidHoldOf(reservation, now);

  return (
    <Page testID="reservation-detail" title={t('title')} onRefresh={refresh}>
      {checking ? (
        <OutcomeNotice stage="checking" />
      ) : (
        <StandingNotice reservation={reservation} standing={standing} changedKRW={changedKRW} />
      )}
      {hold && <UnpaidHoldCard reservation={reservation} now={now} />}
      {confirmed && <BookingCode code={reservation.code} />}
      <ReservationRecap reservation={reservation} />
      {(confirmed || standing === 'pending_payment') && (
        <DirectionsButton venueId={reservation.venueId} />
      )}
      {confirmed && !checking && (
        <ChangeOrCancel reservation={reservation} now={now} onCancel={() => setCancelling(true)} />
      )}
      <MoneyCard reservation={reservation} />
      {confirmed && <ShareWithGroupButton reservation={reservation} />}
      {!hold && !checking && <BookAgainButton reservation={reservation} />}
      {confirmed && cancelling && (
        <CancelDialog reservation={reservation} onDismiss={() => setCancelling(false)} />
      )}
    </Page>
  );
}

export function ReservationDetailScreen({ navigation, route }) {
  const { t } = useTranslation('reservationDetail');
  const { reservationId, changedKRW } = route.params;
  const query = useWatchedReservation(reservationId);

  // Once left, the news of a change would pass for the result of the next one.
  useEffect(() => {
    if (changedKRW === undefined) return;
    return navigation.addListener('blur', () => navigation.setParams({ changedKRW: undefined }));
  }, [navigation, changedKRW]);

  // The key closes the cancel dialog, and returns to the band at the top, when the status changes.
  return (
    <AwaitedPage query={query} title={t('title')}>
      {(reservation) => (
        <ReservationDetail
          key={`${reservation.id} ${reservation.status}`}
          reservation={reservation}
          changedKRW={Number(changedKRW)}
        />
      )}
    </AwaitedPage>
  );
}
