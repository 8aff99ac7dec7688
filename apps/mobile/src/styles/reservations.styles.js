import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/tokens';

export const reservationStyles = StyleSheet.create({
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  largeCountdown: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  countdownLabel: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.xs },
  digits: { fontVariant: ['tabular-nums'] },
});
