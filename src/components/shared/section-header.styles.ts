import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  // The negative margins offset the height that the action's touch target adds.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
