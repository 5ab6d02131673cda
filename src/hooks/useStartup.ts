import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { setApiUrl } from '@/api/httpClient';
import type { AppConfig } from '@/config';
import { loadLaunchUrl } from '@/navigation/linking';
import type { Services } from '@/services';
import { restoreSession } from '@/store/auth.store';
import { usePreferencesStore } from '@/store/preferences.store';
import { fontSources } from '@/theme/typography';

/** Loads what the first frame needs, and keeps the splash screen up until then. */
export function useStartup(config: AppConfig, services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setApiUrl(config.apiUrl);
    // After a failure the app still starts: with system fonts, default preferences or signed out.
    void Promise.allSettled([
      Font.loadAsync({
        ...fontSources,
        Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
      }),
      usePreferencesStore.persist.rehydrate(),
      restoreSession(services.secureStorage),
      loadLaunchUrl(),
    ]).then(() => setIsReady(true));
  }, [config, services]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
