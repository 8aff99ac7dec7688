import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../theme/tokens';

export const venueStyles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  tableRow: { marginHorizontal: -space.sm, padding: space.sm, borderRadius: radius.badge },
  markedRow: { backgroundColor: palette.accentTint },
});
