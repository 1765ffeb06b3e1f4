import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  value: { minWidth: spacing.xxl },
}));
