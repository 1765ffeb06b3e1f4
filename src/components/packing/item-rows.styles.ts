import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  selectableRow: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm, borderRadius: radius.input },
  selectedRow: { backgroundColor: colors.primaryContainer },
  fill: { flex: 1 },
  reason: { maxWidth: '50%' },
}));
