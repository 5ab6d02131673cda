import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { PushPermission } from '@/services/push';

import { registerPushToken } from './generated';
import type { ApiMutation } from './useApiMutation';

const PERMISSION_QUERY_KEY = ['push', 'permission'];
const TOKEN_STALE_TIME_MS = 60 * 60 * 1000;

/** Read again on each return to the foreground, since the phone's settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: push.getPermission,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestPushPermission(): ApiMutation<PushPermission> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}

/** A query and not a mutation, so that a failure is retried on reconnect and on foreground. */
export function usePushTokenRegistration(): void {
  const { push } = useServices();
  const permission = usePushPermission();
  useQuery({
    queryKey: ['push', 'token'],
    queryFn: async () => {
      const token = await push.getToken();
      await registerPushToken({ token });
      return token;
    },
    enabled: permission === 'granted',
    staleTime: TOKEN_STALE_TIME_MS,
  });
}
