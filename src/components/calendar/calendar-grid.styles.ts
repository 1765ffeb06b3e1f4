import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  cell: { flex: 1, alignItems: 'center' },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 1, height: 15 },
}));
