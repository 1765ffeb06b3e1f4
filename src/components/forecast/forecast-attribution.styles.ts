import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ sizes }) => ({
  link: { minHeight: sizes.touchTarget, alignSelf: 'center', justifyContent: 'center' },
}));
