import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  newDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
