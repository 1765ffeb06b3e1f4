import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  // Reaches the window's edges, which keeps each day as wide as a touch target.
  narrowCard: {
    marginHorizontal: -spacing.screenMargin,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  laterWeek: { paddingTop: 3, borderTopWidth: 1, borderColor: colors.primaryContainer },
  cell: { flex: 1, alignItems: 'center' },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 1, height: 15 },
}));
