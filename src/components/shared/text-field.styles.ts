import { createThemedStyles } from '../../theme';

const BORDER_WIDTH = 1;

export const useStyles = createThemedStyles(({ colors, radius, sizes, spacing, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // No lineHeight: iOS misaligns the text of a single-line input that has one. The frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * BORDER_WIDTH,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
