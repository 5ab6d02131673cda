import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/store/preferences.store';

import { type Colors, palettes } from './colors';

export function useThemeName(): keyof typeof palettes {
  const themePref = usePreferencesStore((state) => state.themePref);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themePref === 'system' ? systemThemeName : themePref;
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
