import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMarkRead } from '@/api/notifications.api';
import { usePushTokenRegistration } from '@/api/push.api';
import { invalidateResources } from '@/api/resources';
import { openDeepLink } from '@/navigation/openDeepLink';
import { useServices } from '@/services';
import { useAuthStore } from '@/store/auth.store';

/** Registers this phone for pushes while a user is signed in, and handles those that arrive. */
export function PushListener(): null {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkRead();
  usePushTokenRegistration();

  useEffect(
    () =>
      push.subscribeToMessages(({ resources }) =>
        invalidateResources(queryClient, ['notifications', ...resources]),
      ),
    [push, queryClient],
  );

  useEffect(
    () =>
      push.subscribeToTaps(({ notificationId, link }) => {
        openDeepLink(link || 'notifications');
        if (notificationId) {
          markRead({ notificationId });
        }
      }),
    [push, markRead],
  );

  // The server deletes the token too, but it does not learn of a sign-out that happens offline.
  useEffect(
    () =>
      useAuthStore.subscribe(({ session }) => {
        if (!session) {
          void push.unregisterDevice();
        }
      }),
    [push],
  );

  return null;
}
