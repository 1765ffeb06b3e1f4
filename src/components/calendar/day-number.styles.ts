import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
    borderColor: colors.surface,
  },
  today: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  doubleBooked: { borderColor: colors.danger, backgroundColor: colors.dangerContainer },
  badge: {
    position: 'absolute',
    top: -4,
    right: -5,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
