import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  row: { gap: spacing.sm, paddingBottom: spacing.md },
}));
