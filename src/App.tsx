import '@/i18n';

import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from '@/api/QueryProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import type { AppConfig } from '@/config';
import { useStartup } from '@/hooks/useStartup';
import { AppearanceListener } from '@/listeners/AppearanceListener';
import { AppSwitcherListener } from '@/listeners/AppSwitcherListener';
import { ConnectivityListener } from '@/listeners/ConnectivityListener';
import { DeletionListener } from '@/listeners/DeletionListener';
import { LiveUpdateListener } from '@/listeners/LiveUpdateListener';
import { OfflineDataListener } from '@/listeners/OfflineDataListener';
import { OutboxListener } from '@/listeners/OutboxListener';
import { ProfileListener } from '@/listeners/ProfileListener';
import { PushListener } from '@/listeners/PushListener';
import { SessionStorageListener } from '@/listeners/SessionStorageListener';
import { AppNavigation } from '@/navigation/AppNavigation';
import { type Services, ServicesContext } from '@/services';
import { useAuthStore } from '@/store/auth.store';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  config: AppConfig;
  services: Services;
  /** Any views that `services` need, rendered inside the app's providers. */
  children?: ReactNode;
}

export function App({ config, services, children }: AppProps): ReactNode {
  const isReady = useStartup(config, services);
  const userId = useAuthStore((state) => state.session?.userId);
  if (!isReady) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceListener />
            <ConnectivityListener />
            <SessionStorageListener />
            <ErrorBoundary crashReports={services.crashReports}>
              {/* The key gives each user a new query cache and navigation state. */}
              <QueryProvider key={userId} userId={userId}>
                <AppNavigation />
                {userId && <SignedInListeners />}
              </QueryProvider>
            </ErrorBoundary>
            <ToastHost />
            {children}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function SignedInListeners(): ReactNode {
  return (
    <>
      <AppSwitcherListener />
      <ProfileListener />
      <OfflineDataListener />
      <OutboxListener />
      <LiveUpdateListener />
      <PushListener />
      <DeletionListener />
    </>
  );
}
