import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '25%', maxWidth: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { maxWidth: '100%' },
}));
