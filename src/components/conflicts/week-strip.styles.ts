import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 0, paddingTop: 0, paddingHorizontal: spacing.xs },
}));
