import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  sky: { overflow: 'hidden', backgroundColor: colors.sky },
  artwork: { position: 'absolute', left: 0 },
  content: { minHeight: 68, paddingTop: spacing.md, paddingHorizontal: spacing.screenMargin },
  // Twice the radius tall, so that the corners are not clamped. The screen's content overlaps the lower half.
  sheetEdge: {
    height: 2 * radius.sheet,
    marginTop: -radius.sheet,
    marginBottom: -radius.sheet - spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
