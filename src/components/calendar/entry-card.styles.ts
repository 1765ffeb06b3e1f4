import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ radius }) => ({
  card: { flexDirection: 'row' },
  colorBar: { width: 6, borderWidth: 1.5, borderRadius: radius.pill },
}));
