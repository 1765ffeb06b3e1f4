import { StyleSheet, useColorScheme, type ImageSourcePropType } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { radius, sizes, spacing, typography } from './tokens';

const metrics = { typography, spacing, radius, sizes };

export type Theme = typeof metrics & { isDark: boolean; colors: Colors; heroImage: ImageSourcePropType };

const lightTheme: Theme = {
  ...metrics,
  isDark: false,
  colors: lightColors,
  heroImage: require('../../assets/artwork/hero-day.png'),
};

const darkTheme: Theme = {
  ...metrics,
  isDark: true,
  colors: darkColors,
  heroImage: require('../../assets/artwork/hero-night.png'),
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
