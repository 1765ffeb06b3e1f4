import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: spacing.screenMargin, paddingTop: spacing.sm },
}));
