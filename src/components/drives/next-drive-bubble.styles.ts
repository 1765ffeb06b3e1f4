import { createThemedStyles } from '../../theme';

const MIN_HEIGHT = 64;

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_HEIGHT,
    // The overlap is fixed, and less than a tab's bottom padding. A taller bubble shortens the tab instead.
    marginTop: -(MIN_HEIGHT + spacing.sm),
    marginBottom: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
}));
