import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ radius, sizes, spacing }) => ({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  dateTile: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs, paddingTop: 5, paddingBottom: 2 },
  caption: { textTransform: 'uppercase' },
  day: { marginTop: -3 },
}));
