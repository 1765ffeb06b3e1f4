import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
