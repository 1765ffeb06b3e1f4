import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({ periods: { flexGrow: 1, flexBasis: 116 } }));
