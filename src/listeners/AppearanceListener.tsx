import * as SystemUI from 'expo-system-ui';
import { useEffect, useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreferencesStore } from '@/store/preferences.store';
import { useColors } from '@/theme/useColors';

/** Applies the chosen theme to what the system draws: keyboards, dialogs and the root view. */
export function AppearanceListener(): null {
  const themePref = usePreferencesStore((state) => state.themePref);
  const { background } = useColors();

  useLayoutEffect(() => {
    Appearance.setColorScheme(themePref === 'system' ? 'unspecified' : themePref);
  }, [themePref]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return null;
}
