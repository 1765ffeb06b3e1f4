import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screenMargin,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  success: { backgroundColor: colors.inverseSurface },
  error: { backgroundColor: colors.badge },
  message: { flexShrink: 1 },
}));
