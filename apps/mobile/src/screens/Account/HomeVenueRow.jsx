import { mdiMapMarkerOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { VenuePickerSheet } from '../../components/VenuePickerSheet';
import { useVenueList } from '../../hooks/useVenues';

/** Shows the home venue and picks another. `onChange` gets its id, or null for none. */
export function HomeVenueRow({ venueId, onChange }) {
  const { t } = useTranslation('account');
  const venues = useVenueList();
  const [picking, setPicking] = useState(false);
  const name = venues.data?.find(({ id }) => id === venueId)?.name;

  return (
    <>
      <ListRow
        testID="home-venue-row"
        icon={mdiMapMarkerOutline}
        title={t('homeVenue.label')}
        value={venueId ? name : t('homeVenue.none')}
        onPress={() => setPicking(true)}
      />
      <VenuePickerSheet
        visible={picking}
        title={t('homeVenue.label')}
        noneLabel={t('homeVenue.none')}
        selectedId={venueId}
        onDismiss={() => setPicking(false)}
        onSelect={(venue) => {
          setPicking(false);
          onChange(venue?.id ?? null);
        }}
      />
    </>
  );
}
