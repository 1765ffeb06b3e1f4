import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, isDark, radius, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  touchTarget: { flexGrow: 1, padding: spacing.xs },
  halfWidth: { flexBasis: '50%' },
  segment: {
    minHeight: sizes.input - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: 9,
    borderColor: colors.primaryContainer,
  },
  selectedSegment: {
    borderColor: isDark ? colors.inputBorder : colors.border,
    backgroundColor: colors.surface,
  },
}));
