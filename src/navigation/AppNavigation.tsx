import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useColors, useThemeName } from '@/theme/useColors';

import { DEEP_LINK_PREFIX, navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

// initialRouteName puts the tabs below a deep-linked screen, so that Back has a target.
const LINKING = { prefixes: [DEEP_LINK_PREFIX], config: { initialRouteName: 'Tabs' } };

export function AppNavigation(): ReactNode {
  const isDark = useThemeName() === 'dark';
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Navigation
        ref={navigationRef}
        linking={LINKING}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      />
    </>
  );
}
