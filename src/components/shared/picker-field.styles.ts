import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing, typography }) => ({
  frame: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  wheelButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingHorizontal: 6,
  },
  wheelButtonText: { flex: 1 },
  picker: {
    ...typography.body,
    minHeight: sizes.input,
    borderWidth: 0,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  wheel: { ...typography.body, height: 120, color: colors.textPrimary },
}));
