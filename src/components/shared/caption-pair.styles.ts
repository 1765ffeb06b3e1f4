import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  caption: { maxWidth: '100%' },
}));
