import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Linking } from 'react-native';

import type { StepUp } from '@/api/generated';
import { App } from '@/App';
import { DEEP_LINK_PREFIX } from '@/navigation/linking';
import { navigationRef } from '@/navigation/navigationRef';
import type { Services } from '@/services';
import {
  type AuthSession,
  DEVICE_SECRET_KEY,
  HAS_LAUNCHED_KEY,
  SESSION_KEY,
} from '@/store/auth.store';
import { usePreferencesStore } from '@/store/preferences.store';
import { hideToast } from '@/store/toast.store';

import { createFakeServices } from './fakes';
import { USER_ID } from './fixtures/activity';
import { API_URL, mockEndpoint } from './mockServer';

interface RenderOptions {
  /** The deep link that opens the app, such as "transactions". */
  link?: string;
  /** The signed-in user, or null to start signed out. */
  userId?: string | null;
  /** Pass the services of an earlier, unmounted render to simulate a restart. */
  services?: Services;
}

beforeEach(() => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  hideToast();
  mockEndpoint<StepUp>('post', '/session/step-up', { stepUpToken: 'step-up-token' });
});

/** Renders the whole app against the mock server, and returns its fake services. */
export async function renderApp({
  link,
  userId = USER_ID,
  services = createFakeServices(),
}: RenderOptions = {}): Promise<Services> {
  if (userId) {
    const session: AuthSession = {
      sessionToken: `token-${userId}`,
      userId,
      isAwaitingInvitation: false,
    };
    await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
    await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    await services.secureStorage.setItem(DEVICE_SECRET_KEY, 'device-secret');
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? DEEP_LINK_PREFIX + link : null);
  render(<App config={{ apiUrl: API_URL }} services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

export function unmountApp(): void {
  screen.unmount();
}

/** Changes what expo-network reports, before or after the app is rendered. */
export function setOnline(isConnected: boolean): void {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  act(() => jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected }));
}
