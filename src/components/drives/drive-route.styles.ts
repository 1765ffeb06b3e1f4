import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  stopName: { flex: 1 },
  originDot: {
    width: 8,
    height: 8,
    marginHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  line: {
    width: 2,
    height: 14,
    marginTop: -4,
    marginBottom: -1,
    marginLeft: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
