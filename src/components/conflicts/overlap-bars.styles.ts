import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  chart: { gap: 6, paddingVertical: 6 },
  bar: { height: 12, minWidth: 4, borderRadius: radius.pill },
  overlap: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: 6,
    borderStyle: 'dashed',
    borderColor: colors.danger,
    backgroundColor: colors.dangerContainer,
  },
}));
