import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { modelName } from 'expo-device';

import { useServices } from '@/services';
import { DEVICE_SECRET_KEY, setAuthSession } from '@/store/auth.store';
import { setThemePref } from '@/store/preferences.store';
import { getDeviceCountry, getDeviceTimeZone } from '@/utils/locale';

import { CancellationError } from './errors';
import {
  createSession,
  deleteSession,
  getSession,
  type PatchedProfileRequest,
  type Session,
  updateProfile,
  type User,
} from './generated';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const SESSION_QUERY_KEY = ['session', 'current'];
const SIGN_OUT_TIMEOUT_MS = 2000;

export function useSession(options?: { refetchInterval: number }): UseQueryResult<Session> {
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: ({ signal }) => getSession({ signal }),
    meta: PERSISTED,
    ...options,
  });
}

export function useSignIn(): ApiMutation<void> {
  const { googleSignIn, secureStorage } = useServices();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (!idToken) {
        throw new CancellationError();
      }
      const { sessionToken, deviceSecret, awaiting, user } = await createSession({
        idToken,
        deviceName: modelName ?? undefined,
        country: getDeviceCountry(),
        timeZone: getDeviceTimeZone(),
      });
      await secureStorage.setItem(DEVICE_SECRET_KEY, deviceSecret);
      setThemePref(user.themePref);
      setAuthSession({ sessionToken, userId: user.id, isAwaitingInvitation: awaiting });
    },
  });
}

/** Signs this phone out, also when the server cannot be reached to revoke the token. */
export function useSignOut(): ApiMutation<void> {
  return useMutation({
    mutationFn: () => deleteSession({ timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => setAuthSession(null),
  });
}

export function useUpdateProfile(): ApiMutation<User, PatchedProfileRequest> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: updateProfile,
    invalidates: ['session'],
    onSuccess: (user) =>
      queryClient.setQueryData<Session>(
        SESSION_QUERY_KEY,
        (session) => session && { ...session, user },
      ),
  });
}
