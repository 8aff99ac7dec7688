import { mdiGolf, mdiMagnify, mdiMapMarkerRadiusOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { regionName } from '../../helpers/venueFinder.helper';
import { mapStyles as styles } from '../../styles/map.styles';

export function SearchResults({ results: { regions, venues }, onRegionPress, onVenuePress }) {
  const { t, i18n } = useTranslation('map');

  const formerly = ({ formerNames }) =>
    formerNames.length > 0 && t('formerly', { names: formerNames.join(', ') });

  return (
    <ScrollView
      testID="search-results"
      contentContainerStyle={styles.results}
      keyboardShouldPersistTaps="handled"
    >
      {regions.length > 0 && (
        <Section title={t('regions')}>
          <RowGroup>
            {regions.map((region) => (
              <ListRow
                key={region.name}
                icon={mdiMapMarkerRadiusOutline}
                title={regionName(region, i18n.language)}
                description={formerly(region)}
                onPress={() => onRegionPress(region)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {venues.length > 0 && (
        <Section title={t('venues')}>
          <RowGroup>
            {venues.map((venue) => (
              <ListRow
                key={venue.id}
                icon={mdiGolf}
                title={venue.name}
                description={venue.address}
                onPress={() => onVenuePress(venue)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {regions.length + venues.length === 0 && (
        <EmptyView icon={mdiMagnify} title={t('noMatch')} message={t('noMatchHint')} />
      )}
    </ScrollView>
  );
}
