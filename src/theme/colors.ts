export const lightColors = {
  background: '#F4F8F6',
  surface: '#FFFFFF',
  border: '#CBE4DF',
  inputBorder: '#6F948E',
  textPrimary: '#12302C',
  textSecondary: '#4A635F',
  placeholder: '#657C78',
  primary: '#0B7A6D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6EFEA',
  onPrimaryContainer: '#08544B',
  warning: '#864900',
  warningContainer: '#FFEFD2',
  danger: '#B3261E',
  dangerContainer: '#FDE8E6',
  warningBorder: '#D3AE78',
  badge: '#B3261E',
  onAccent: '#FFFFFF',
  inverseSurface: '#08544B',
  onInverseSurface: '#FFFFFF',
  sky: '#FFD9B8',
  sun: '#FFC46B',
  hill: '#A9DCC6',
  tree: '#35A383',
  scrim: '#04110F',
  shadow: 'rgba(4, 17, 15, 0.22)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#061210',
  surface: '#0E211E',
  border: '#1F403B',
  inputBorder: '#55807A',
  textPrimary: '#F0F7F5',
  textSecondary: '#A5BFBA',
  placeholder: '#7A9792',
  primary: '#45CDB9',
  onPrimary: '#04211D',
  primaryContainer: '#153A35',
  onPrimaryContainer: '#9FE6DA',
  warning: '#FFC46B',
  warningContainer: '#33260E',
  danger: '#FF9C93',
  dangerContainer: '#3A1815',
  warningBorder: '#7D6633',
  badge: '#B3261E',
  onAccent: '#FFFFFF',
  inverseSurface: '#08544B',
  onInverseSurface: '#FFFFFF',
  sky: '#071826',
  sun: '#E9DFB8',
  hill: '#1B4F45',
  tree: '#237A67',
  scrim: '#000000',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** Each has a contrast of 4.5:1 or more with onAccent. */
export const KID_COLORS = [
  { name: 'Blue', hex: '#2F6FDE' },
  { name: 'Pink', hex: '#C9377E' },
  { name: 'Purple', hex: '#8257DE' },
  { name: 'Orange', hex: '#C2540A' },
  { name: 'Green', hex: '#2B8140' },
  { name: 'Ocean', hex: '#0E7C9B' },
  { name: 'Gold', hex: '#946F00' },
  { name: 'Red', hex: '#CF3B33' },
] as const;

/** Returns the first color that none of `coloredRows` has, or the first of all once each is in use. */
export function getUnusedColor(coloredRows: readonly { color: string }[]): string {
  const usedColors = coloredRows.map(({ color }) => color.toUpperCase());
  return (KID_COLORS.find(({ hex }) => !usedColors.includes(hex)) ?? KID_COLORS[0]).hex;
}

/** primary: settled. warning: needs someone, or pending. danger: conflict or error. */
export type Tone = 'primary' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  neutral: { foreground: 'textSecondary', background: 'background' },
};
