export { KID_COLORS, TONE_COLORS, type ColorName, type Tone } from './colors';
export { createThemedStyles, useTheme, type Theme } from './theme';
export { motion, type TextVariant } from './tokens';
