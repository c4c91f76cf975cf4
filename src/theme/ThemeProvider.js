import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { memoizeWeakly } from '../utils/memoize';
import { PALETTES } from './palettes';

const ColorsContext = createContext(PALETTES.reader.light);

/** Applies the palette of `name` ("reader" or "editor") in the system's mode. */
export const ThemeProvider = ({ name, children }) => {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorsContext value={PALETTES[name][mode]}>{children}</ColorsContext>;
};

export const useColors = () => useContext(ColorsContext);

/** Returns a hook for the styles that `getStyles(colors)` builds, once per palette. */
export const createStylesHook = getStyles => {
  const getStyleSheet = memoizeWeakly(colors =>
    StyleSheet.create(getStyles(colors)),
  );
  return () => getStyleSheet(useColors());
};
