import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToLiveUpdates } from '@/api/liveUpdates';
import { ALL_RESOURCES, invalidateResources } from '@/api/resources';
import { useAppState } from '@/hooks/useAppState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAuthStore } from '@/store/auth.store';

/** Refetches what the server reports as changed, while the app is visible and online. */
export function LiveUpdateListener(): null {
  const queryClient = useQueryClient();
  const sessionToken = useAuthStore((state) => state.session?.sessionToken);
  const isOnline = useIsOnline();
  const isVisible = useAppState() !== 'background';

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
