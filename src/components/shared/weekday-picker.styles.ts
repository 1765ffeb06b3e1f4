import { createThemedStyles } from '../../theme';

const DAY_SIZE = 38;
const GRID_CELL_PADDING = 3;

export const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  // The row reaches into its card's padding, which widens each touch target.
  row: { flexDirection: 'row', marginHorizontal: -9 },
  rowCell: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GRID_CELL_PADDING },
  gridCell: { width: '25%', padding: GRID_CELL_PADDING },
  day: {
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
  },
  roundDay: { width: DAY_SIZE },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
