import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  large: { minHeight: sizes.largeButton, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outline: {
    paddingVertical: spacing.xs - 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  inverse: { backgroundColor: colors.onInverseSurface },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerContainer },
  dangerText: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: spacing.sm },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
}));
