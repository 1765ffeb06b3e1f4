import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.surface },
}));
