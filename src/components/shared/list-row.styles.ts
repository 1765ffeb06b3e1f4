import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  // The trailing content wraps under the texts when it would leave them less than their flexBasis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 124 },
}));
