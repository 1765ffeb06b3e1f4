import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  // The row reaches into its card's padding, which widens each touch target.
  row: { flexDirection: 'row', marginHorizontal: -6 },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: '88%',
    maxWidth: 38,
    // Yoga derives the height from the width before it applies maxWidth.
    maxHeight: 38,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
