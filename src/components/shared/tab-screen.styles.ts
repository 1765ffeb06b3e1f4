import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The bottom padding lets the last row scroll clear of a bar that floats above the tabs.
  scrollContent: { paddingHorizontal: spacing.screenMargin, paddingBottom: 88 },
  hero: { marginHorizontal: -spacing.screenMargin },
  content: { gap: spacing.md, paddingBottom: spacing.md },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
}));
