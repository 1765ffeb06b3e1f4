import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
