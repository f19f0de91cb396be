// Follows the system's light or dark appearance.
import { mapValues } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Appearance, COLORS, type Colors } from './colors';

export const AppearanceContext = createContext<Appearance>('light');

export const useAppearance = (): Appearance => useContext(AppearanceContext);

export const useColors = (): Colors => COLORS[useAppearance()];

/** Builds a style sheet once for each appearance, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = mapValues(COLORS, (colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheets[useAppearance()];
  };
}
