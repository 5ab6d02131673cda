import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { SecureStorageService } from '@/services/secureStorage';

export const SESSION_KEY = 'session';
export const DEVICE_SECRET_KEY = 'deviceSecret';
export const HAS_LAUNCHED_KEY = 'hasLaunched';

export interface AuthSession {
  sessionToken: string;
  userId: string;
  isAwaitingInvitation: boolean;
}

export const useAuthStore = create<{ session: AuthSession | null }>(() => ({ session: null }));

export function getAuthSession(): AuthSession | null {
  return useAuthStore.getState().session;
}

/** SessionStorageListener stores the new session or, for null, clears the user's data. */
export function setAuthSession(session: AuthSession | null): void {
  useAuthStore.setState({ session });
}

export async function restoreSession(secureStorage: SecureStorageService): Promise<void> {
  // The iOS keychain outlives the app, and deleting the app must sign the phone out.
  if (!(await AsyncStorage.getItem(HAS_LAUNCHED_KEY))) {
    await secureStorage.removeItem(SESSION_KEY);
    await secureStorage.removeItem(DEVICE_SECRET_KEY);
    await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  }
  const storedSession = await secureStorage.getItem(SESSION_KEY);
  setAuthSession(storedSession ? (JSON.parse(storedSession) as AuthSession) : null);
}

/** Returns the ID of the signed-in user, for components that render only while there is one. */
export function useUserId(): string {
  const userId = useAuthStore((state) => state.session?.userId);
  if (!userId) {
    throw new Error('useUserId must be called while a user is signed in');
  }
  return userId;
}
