import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ radius, sizes, spacing }) => ({
  banner: { paddingHorizontal: 14, borderRadius: radius.input },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  actions: { paddingBottom: spacing.md },
}));
