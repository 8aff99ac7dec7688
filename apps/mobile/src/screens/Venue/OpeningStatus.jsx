import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/StatusBadge';
import { openingText } from '../../helpers/venueText.helper';
import { useVenueLanguage } from '../../hooks/useVenueLanguage';
import { venueStyles as styles } from '../../styles/venue.styles';

/** Open or closed now, and until when. */
export function OpeningStatus({ venue, now }) {
  const { tone, label, detail } = openingText(venue, now, useVenueLanguage());

  return (
    <View style={styles.status}>
      <StatusBadge tone={tone} label={label} />
      <AppText variant="caption" tone="secondary">
        {detail}
      </AppText>
    </View>
  );
}
