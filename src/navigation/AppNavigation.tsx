import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useColors, useThemeName } from '@/theme/useColors';

import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactNode {
  const isDark = useThemeName() === 'dark';
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Navigation
        ref={navigationRef}
        linking={linking}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      />
    </>
  );
}
