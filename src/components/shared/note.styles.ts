import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  note: { flexDirection: 'row', gap: 6 },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1, minWidth: 0 },
}));
