import { createThemedStyles } from '../theme';

export const useStyles = createThemedStyles(({ colors, radius }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  focusedIndicator: { backgroundColor: colors.primaryContainer },
}));
