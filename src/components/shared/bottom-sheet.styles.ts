import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xl },
}));
