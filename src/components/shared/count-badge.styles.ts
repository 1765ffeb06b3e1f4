import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
}));
