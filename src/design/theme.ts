import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import {
  colorsByScheme,
  fixedColors,
  type ColorName,
  type Colors,
  type ColorScheme,
} from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return colorsByScheme[use(ColorSchemeContext)];
}

export function useColor(name: ColorName): string {
  const colors = useColors();
  return name === 'white' || name === 'brandStart' ? fixedColors[name] : colors[name];
}

/** Builds the style sheet once for each theme, and returns the hook that picks the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(getStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(colorsByScheme.light)),
    dark: StyleSheet.create(getStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
