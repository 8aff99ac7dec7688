import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../theme/tokens';

export const tournamentStyles = StyleSheet.create({
  underHeader: { marginHorizontal: space.lg, marginTop: space.lg },
  evenChip: { flexGrow: 1, flexBasis: 0, minWidth: 'auto' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  placing: { paddingVertical: space.md },
  ownPlacing: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  ownRank: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  rank: { minWidth: 44 },
});
