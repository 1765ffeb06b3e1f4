import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  codeBox: {
    flexGrow: 1,
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  code: { fontSize: 19, letterSpacing: 1.5 },
}));
