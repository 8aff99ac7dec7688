import { StyleSheet } from 'react-native';
import { MIN_TARGET, palette, radius, space, textStyles } from '../theme/tokens';

const solid = (fill, color) => ({ fill, border: fill, color });

export const buttonLooks = {
  main: solid(palette.ink, palette.onInk),
  secondary: { fill: palette.card, border: palette.outline, color: palette.ink },
  danger: { fill: palette.card, border: palette.bad, color: palette.bad },
  destructive: solid(palette.bad, palette.onInk),
  text: solid('transparent', palette.accentText),
  kakao: solid(palette.kakao, palette.onKakao),
  light: solid(palette.card, palette.ink),
  textOnInk: solid('transparent', palette.accent),
};

export const controlStyles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compactButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TARGET,
    paddingHorizontal: space.md,
  },
  dimmed: { opacity: 0.45 },
  iconAction: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.onInkMuted,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.ink, backgroundColor: palette.ink },
  disabledChip: { borderColor: palette.fill, backgroundColor: palette.fill },
  strip: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.hairline,
  },
  stripTab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET,
    padding: space.sm,
    borderRadius: radius.control,
  },
  selectedStripTab: { backgroundColor: palette.ink },
  input: { fontSize: textStyles.body.fontSize, backgroundColor: palette.card },
  inputContent: { minWidth: 0, width: '100%' },
  inputOutline: { borderRadius: radius.control },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  searchInput: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: space.xs,
    fontSize: textStyles.body.fontSize,
    color: palette.ink,
  },
});
