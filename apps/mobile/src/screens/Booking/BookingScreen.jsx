import { mdiCalendarRemoveOutline } from '@mdi/js';
import { statusAt } from '@screen-park-golf/domain/booking';
import { isChangeable } from '@screen-park-golf/domain/cancellation';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useReservation } from '../../hooks/useReservations';
import { useServerNow } from '../../hooks/useServerNow';
import { useVenue } from '../../hooks/useVenues';
import { BookingForm } from './BookingForm';
import { TimesSkeleton } from './TimesSkeleton';

/** Books a bay at `venueId` or, with `changeOf`, picks new values for that reservation. */
export function BookingScreen({ navigation, route }) {
  const { t } = useTranslation('booking');
  const { venueId, changeOf, ...preset } = route.params;
  const venue = useVenue(venueId);
  const original = useReservation(changeOf);
  const now = useServerNow();
  const title = t(changeOf ? 'changeTitle' : 'title');

  const awaited = [venue, changeOf && original].find((query) => query && !query.data);
  if (awaited) {
    return (
      <Page title={title}>
        <QueryView query={awaited} skeleton={<TimesSkeleton />} />
      </Page>
    );
  }

  if (
    changeOf &&
    !(statusAt(original.data, now) === 'confirmed' && isChangeable(original.data, now))
  ) {
    return (
      <Page title={title}>
        <EmptyView
          icon={mdiCalendarRemoveOutline}
          title={t('change.closed')}
          message={t('change.closedHint')}
          actionLabel={t('change.backToReservation')}
          onAction={() => navigation.goBack()}
        />
      </Page>
    );
  }

  return (
    <BookingForm
      // Opened again with other values, the form starts from them.
      key={JSON.stringify(route.params)}
      venue={venue.data}
      original={original.data}
      preset={original.data ?? preset}
    />
  );
}
