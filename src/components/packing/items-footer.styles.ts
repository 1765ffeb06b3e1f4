import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing.xs, paddingTop: spacing.md },
}));
