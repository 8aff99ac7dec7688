import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { distanceText } from '../../helpers/venueText.helper';

/** A distance that cannot be mistaken for the length of a route, and says where it starts. */
export function StraightDistance({ km, from = 'player' }) {
  const { t } = useTranslation('venue');

  return (
    <AppText variant="label" tone="accent" testID="venue-distance">
      {t(`straightLine.${from}`, { distance: distanceText(km) })}
    </AppText>
  );
}
