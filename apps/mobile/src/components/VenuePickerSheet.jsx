import { mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { filterVenues } from '../helpers/venueFilter.helper';
import { useVenueList } from '../hooks/useVenues';
import { overlayStyles as styles } from '../styles/overlay.styles';
import { BottomSheet } from './BottomSheet';
import { EmptyView } from './EmptyView';
import { OptionRow } from './OptionRow';
import { QueryView } from './QueryView';
import { SearchField } from './SearchField';

const ROWS_DRAWN_FIRST = 15;

/**
 * Picks a venue by name or address. `venueIds` limits the choice; with `noneLabel`, it also offers
 * `onSelect(null)`.
 */
export function VenuePickerSheet({ title, venueIds, selectedId, noneLabel, onSelect, ...sheet }) {
  const { t } = useTranslation();

  return (
    <BottomSheet scroll={false} title={title ?? t('venuePicker.title')} {...sheet}>
      <VenueOptions
        venueIds={venueIds}
        selectedId={selectedId}
        noneLabel={noneLabel}
        onSelect={onSelect}
      />
    </BottomSheet>
  );
}

function VenueOptions({ venueIds, selectedId, noneLabel, onSelect }) {
  const { t } = useTranslation();
  const venues = useVenueList();
  const [typed, setTyped] = useState('');
  const offered = (venues.data ?? []).filter(({ id }) => venueIds?.includes(id) ?? true);
  const matches = filterVenues(offered, typed);

  return (
    <>
      <View style={styles.sheetSearch}>
        <SearchField label={t('venuePicker.search')} value={typed} onChangeText={setTyped} />
      </View>
      <FlatList
        role={matches.length > 0 ? 'radiogroup' : undefined}
        aria-label={matches.length > 0 ? t('venuePicker.title') : undefined}
        data={matches}
        initialNumToRender={ROWS_DRAWN_FIRST}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          noneLabel && !typed && matches.length > 0 ? (
            <OptionRow title={noneLabel} selected={!selectedId} onPress={() => onSelect(null)} />
          ) : null
        }
        renderItem={({ item: venue }) => (
          <OptionRow
            title={venue.name}
            description={venue.address}
            selected={venue.id === selectedId}
            onPress={() => onSelect(venue)}
          />
        )}
        ListEmptyComponent={
          <QueryView query={venues}>
            {() => (
              <EmptyView
                icon={mdiMagnify}
                title={t('venuePicker.noMatch')}
                message={t('venuePicker.noMatchHint')}
              />
            )}
          </QueryView>
        }
      />
    </>
  );
}
