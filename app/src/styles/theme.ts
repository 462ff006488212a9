import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from './palettes';
import type { Palette } from './palettes';

/** Sets the palette for part of the screen; null follows the phone's light or dark mode. */
export const PaletteOverride = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const scheme = useColorScheme();
  return use(PaletteOverride) ?? (scheme === 'dark' ? darkPalette : lightPalette);
}

/** Makes a hook that gives a style sheet in the present palette, built once per palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    return sheetFor(usePalette());
  };

  function sheetFor(palette: Palette) {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
}
