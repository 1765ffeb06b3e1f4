import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  title: { flexShrink: 1 },
}));
