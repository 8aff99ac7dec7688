import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { regionName } from '../../helpers/venueFinder.helper';

/** Says which venues are listed. */
export function ListHeading({ finder: { region, regionIsEmpty, rows, showRegion } }) {
  const { t, i18n } = useTranslation('map');

  return (
    <View testID="list-heading" aria-live="polite">
      <Section
        title={region ? regionName(region, i18n.language) : t('allVenues')}
        actionLabel={region && t('showAll')}
        onAction={() => showRegion(null)}
      />
      <AppText variant="caption" tone="secondary">
        {regionIsEmpty ? t('regionIsEmpty') : t('venueCount', { count: rows.length })}
      </AppText>
    </View>
  );
}
