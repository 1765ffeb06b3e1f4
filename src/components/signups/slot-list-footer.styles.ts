import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { paddingTop: spacing.md },
}));
