import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { marginHorizontal: -spacing.screenMargin },
  chips: { paddingHorizontal: spacing.screenMargin },
}));
