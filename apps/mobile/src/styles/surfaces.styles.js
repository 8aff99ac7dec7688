import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../theme/tokens';

export const surfaceStyles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  rowGroup: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  section: { gap: space.sm, marginTop: space.sm },
  // The link's large target must not make its heading taller than the others.
  sectionAction: { marginRight: -space.md, marginVertical: -space.sm },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  notice: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  noticeLine: { flexDirection: 'row', gap: space.md },
});
