import { createContext, use } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { darkPalette, lightPalette } from './palettes';
import type { Palette } from './palettes';

/** Sets the palette for part of the screen; null follows the phone's light or dark mode. */
export const PaletteOverride = createContext<Palette | null>(null);

// Not `useColorScheme`: on the web it reads the mode at each render, and a render just after a
// change makes the browser drop that change's event.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export const useIsDark = () => useAppearance().colorScheme === 'dark';

export function usePalette(): Palette {
  const isDark = useIsDark();
  return use(PaletteOverride) ?? (isDark ? darkPalette : lightPalette);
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
