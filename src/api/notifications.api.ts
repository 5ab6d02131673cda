import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  getUnreadCount,
  listNotificationPreferences,
  listNotifications,
  markNotificationRead,
  type MarkReadRequest,
  type Notification,
  type NotificationPreference,
  type NotificationPreferenceChangeRequest,
  type UnreadCount,
  updateNotificationPreference,
} from './generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const PREFERENCES_QUERY_KEY = ['notifications', 'preferences'];

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor, signal) => listNotifications({ cursor }, { signal }),
    meta: PERSISTED,
  });
}

export function useUnreadCount(): UseQueryResult<UnreadCount> {
  return useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: ({ signal }) => getUnreadCount({ signal }),
    meta: PERSISTED,
  });
}

export function useMarkRead(): ApiMutation<void, MarkReadRequest & { notificationId: string }> {
  return useApiMutation({
    request: ({ notificationId, ...body }) => markNotificationRead(notificationId, body),
    invalidates: ['notifications'],
  });
}

export function useNotificationPreferences(): UseQueryResult<NotificationPreference[]> {
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: ({ signal }) => listNotificationPreferences({ signal }),
    meta: PERSISTED,
  });
}

export function useUpdateNotificationPreference(): ApiMutation<
  NotificationPreference,
  NotificationPreferenceChangeRequest
> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: (change: NotificationPreferenceChangeRequest) => updateNotificationPreference(change),
    invalidates: ['notifications'],
    onSuccess: (updated) =>
      queryClient.setQueryData<NotificationPreference[]>(PREFERENCES_QUERY_KEY, (preferences) =>
        preferences?.map((stored) => (stored.category === updated.category ? updated : stored)),
      ),
  });
}
