import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.screenMargin,
    backgroundColor: colors.background,
  },
}));
