import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../theme/tokens';

const COLUMN_WIDTH = 480;
const ABOVE_BOTTOM_BAR = 84;

export const frameStyles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.hairline },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  offline: { backgroundColor: palette.waitingTint },
  offlineLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  toastPosition: { bottom: ABOVE_BOTTOM_BAR, pointerEvents: 'none' },
  toast: { marginHorizontal: space.lg, borderRadius: radius.control },
});
