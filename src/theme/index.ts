export { getUnusedColor, KID_COLORS, TONE_COLORS, type ColorName, type Tone } from './colors';
export { createThemedStyles, useTheme, type Theme } from './theme';
export { MAX_FONT_SCALE, motion, type TextVariant } from './tokens';
