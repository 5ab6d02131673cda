import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToLiveUpdates } from '@/api/liveUpdates';
import { ALL_RESOURCES, invalidateResources } from '@/api/resources';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAuthStore } from '@/store/auth.store';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Refetches what the server reports as changed, while the app is visible and online. */
export function LiveUpdateListener(): null {
  const queryClient = useQueryClient();
  const sessionToken = useAuthStore((state) => state.session?.sessionToken);
  const isOnline = useIsOnline();
  const isVisible = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  useEffect(() => {
    if (!sessionToken || !isOnline || !isVisible) {
      return undefined;
    }
    return subscribeToLiveUpdates(sessionToken, {
      onReady: () => invalidateResources(queryClient, ALL_RESOURCES),
      onChange: (resources) => invalidateResources(queryClient, resources),
      // The refetch gets a 401, which signs the user out.
      onInvalidSession: () => invalidateResources(queryClient, ['session']),
    });
  }, [sessionToken, isOnline, isVisible, queryClient]);

  return null;
}
