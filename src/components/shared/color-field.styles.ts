import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cell: { flexGrow: 1, flexBasis: '24%', alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.pill, borderColor: colors.surface },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
