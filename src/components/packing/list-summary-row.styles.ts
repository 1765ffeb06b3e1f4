import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { paddingVertical: spacing.xs },
}));
