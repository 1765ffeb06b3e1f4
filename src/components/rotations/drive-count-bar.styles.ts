import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  existing: { backgroundColor: colors.textPrimary },
  planned: { backgroundColor: colors.primary },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
}));
