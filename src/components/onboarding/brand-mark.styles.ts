import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  container: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.sm },
  logo: { width: 72, height: 72, marginBottom: spacing.sm, borderRadius: 18 },
}));
