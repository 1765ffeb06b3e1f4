import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  small: { width: 28, height: 28 },
  medium: { width: sizes.tile, height: sizes.tile },
  large: { width: 48, height: 48 },
  stack: { flexDirection: 'row', paddingLeft: 8 },
  stackItem: { marginLeft: -8, padding: 2, borderRadius: radius.pill, backgroundColor: colors.surface },
  overflow: { backgroundColor: colors.primaryContainer },
}));
