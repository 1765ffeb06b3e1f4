import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
    borderColor: colors.inputBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
