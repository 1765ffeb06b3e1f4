/** Under a lineHeight of 1.33 times the fontSize, iOS clips Poppins's accented capitals. */
export const typography = {
  display: { fontSize: 30, lineHeight: 40, fontFamily: 'Poppins_800ExtraBold' },
  title: { fontSize: 22, lineHeight: 30, fontFamily: 'Poppins_700Bold' },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: 'Poppins_700Bold' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontFamily: 'Poppins_600SemiBold' },
  body: { fontSize: 15, lineHeight: 22, fontFamily: 'Poppins_400Regular' },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: 'Poppins_400Regular' },
  label: { fontSize: 12, lineHeight: 16, fontFamily: 'Poppins_600SemiBold' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontFamily: 'Poppins_600SemiBold' },
};

export type TextVariant = keyof typeof typography;

/** The most that the device's text size setting enlarges text. */
export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screenMargin: 20, xl: 24, xxl: 32 };

export const radius = { input: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { tile: 40, touchTarget: 44, input: 48, largeButton: 52 };

export const motion = {
  pressedScale: 0.985,
  pressedOpacity: 0.8,
  pressInMs: 110,
  pressOutMs: 150,
  entranceMs: 350,
  entranceOffset: 16,
};
