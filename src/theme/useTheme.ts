import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { oncePer } from '../domain/cache';
import { palettes, type Colors } from './colors';

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const useColors = (): Colors => palettes[useScheme()];

/** A hook for styles that use colours. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheetFor = oncePer((colors: Colors) =>
    StyleSheet.create(build(colors)),
  );
  return function useStyles() {
    return sheetFor(useColors());
  };
}
