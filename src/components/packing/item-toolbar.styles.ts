import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  tool: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, minWidth: sizes.touchTarget },
}));
