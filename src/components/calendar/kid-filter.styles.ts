import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  row: { marginVertical: -spacing.xs },
}));
