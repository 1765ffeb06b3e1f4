import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(() => ({ text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 } }));
