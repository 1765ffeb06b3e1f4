import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
