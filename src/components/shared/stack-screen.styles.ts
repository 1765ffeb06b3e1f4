import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.md },
}));
