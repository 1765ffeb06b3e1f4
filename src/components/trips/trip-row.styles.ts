import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  colorBar: {
    width: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  colorSegment: { flex: 1 },
}));
