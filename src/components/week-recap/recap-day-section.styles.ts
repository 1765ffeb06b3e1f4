import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  section: { paddingBottom: spacing.lg },
}));
