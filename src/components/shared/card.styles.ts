import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  warning: { borderColor: colors.warningBorder },
  danger: { borderColor: colors.danger },
  dashed: { borderStyle: 'dashed', borderColor: colors.inputBorder, backgroundColor: colors.background },
  divider: { height: 1, backgroundColor: colors.border },
}));
