import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ radius, spacing }) => ({
  container: { gap: spacing.lg, paddingVertical: spacing.md },
  iconCircle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
