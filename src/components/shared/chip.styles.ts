import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 38,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 10, height: 10, marginHorizontal: 3, borderRadius: radius.pill },
  label: { flexShrink: 1 },
}));
