import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({
  field: { flexGrow: 1, flexBasis: 150 },
}));
