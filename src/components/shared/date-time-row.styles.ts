import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  pills: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  openPill: { backgroundColor: colors.primary },
}));
