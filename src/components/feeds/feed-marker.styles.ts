import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ radius, sizes }) => ({
  marker: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radius.input },
  tag: { width: 16, height: 16, borderRadius: 5 },
  name: { flexShrink: 1 },
}));
