import { create } from 'zustand';

import type { SecureStorageService } from '@/services/secureStorage';

export const SESSION_KEY = 'session';
export const DEVICE_SECRET_KEY = 'deviceSecret';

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
