import { StyleSheet } from 'react-native';
import { PALETTES, usePalette } from './palette';

/** Makes a hook that returns the style sheet for the current palette. */
export function themedStyles(describe) {
  const light = StyleSheet.create(describe(PALETTES.light));
  const dark = StyleSheet.create(describe(PALETTES.dark));
  return function useStyles() {
    return usePalette().isDark ? dark : light;
  };
}
