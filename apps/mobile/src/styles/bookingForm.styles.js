import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../theme/tokens';

export const bookingFormStyles = StyleSheet.create({
  form: { gap: space.md },
  edgeToEdge: { flexGrow: 0, marginHorizontal: -space.lg },
  chipRow: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  dayCell: { minWidth: 58, paddingHorizontal: space.sm, paddingVertical: space.xs },

  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  gridCell: { padding: space.xs },
  chip: { flexGrow: 1, minHeight: 56, paddingHorizontal: 0, paddingVertical: space.xs },
  chipBone: { borderRadius: radius.control },
  heldChip: { borderColor: palette.waiting, backgroundColor: palette.waitingTint },
  suggestion: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },

  select: { flexDirection: 'row', flexGrow: 1, gap: space.sm, paddingRight: space.sm },
  selectValue: { flexGrow: 1 },

  times: { gap: space.md },
  timesHeader: { marginVertical: -space.sm },
  viewSwitch: { marginRight: -space.md },
  boardRow: { gap: space.xs, paddingBottom: space.sm },
  bayCell: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: space.xs },
  freeBayCell: { borderColor: palette.good, backgroundColor: palette.goodTint },
});
