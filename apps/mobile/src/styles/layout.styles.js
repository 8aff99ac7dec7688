import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rowBetween: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  gutter: { paddingHorizontal: space.lg },
});
