import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { buildPalette, type ColorScheme, type Palette } from './palettes';

export interface Theme {
  colorScheme: ColorScheme;
  palette: Palette;
  /** False where the output must not depend on the phone's text size, as in a shared image. */
  allowFontScaling: boolean;
}

export const DEFAULT_THEME: Theme = {
  colorScheme: 'light',
  palette: buildPalette('blue', 'light'),
  allowFontScaling: true,
};

export const ThemeContext = createContext(DEFAULT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return useTheme().palette;
}

/** Returns a hook that gives the style sheet of `buildStyles` for the current palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}
