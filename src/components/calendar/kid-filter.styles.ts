import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { marginHorizontal: -spacing.screenMargin, marginVertical: -spacing.xs },
  chips: { paddingHorizontal: spacing.screenMargin },
}));
