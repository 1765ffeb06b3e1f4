import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.lg, paddingVertical: spacing.md },
  texts: { paddingHorizontal: spacing.sm },
  artwork: { alignSelf: 'center' },
  signIcon: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
