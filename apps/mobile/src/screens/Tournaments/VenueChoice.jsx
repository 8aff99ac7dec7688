import { mdiMapMarkerOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useVenueList } from '../../hooks/useVenues';

/** The chosen venue, as a row that leads to choosing another. */
export function VenueChoice({ venueId, onPress }) {
  const { t } = useTranslation();
  const venue = useVenueList().data?.find(({ id }) => id === venueId);

  return (
    <RowGroup>
      <ListRow
        testID="venue-choice"
        icon={mdiMapMarkerOutline}
        title={venue?.name ?? t('venuePicker.title')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
