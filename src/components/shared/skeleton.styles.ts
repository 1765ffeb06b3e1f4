import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  line: { width: '45%', height: 10, borderRadius: radius.pill, backgroundColor: colors.primaryContainer },
  titleLine: { width: '70%', height: 14 },
}));
