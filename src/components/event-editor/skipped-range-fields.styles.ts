import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  dates: { paddingLeft: sizes.tile + spacing.md },
}));
