import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useSession, useUpdateProfile } from '@/api/session.api';
import { getAuthSession, setAuthSession } from '@/store/auth.store';
import { getDeviceTimeZone } from '@/utils/locale';

/** Copies `awaiting` from the server to the auth store, and the phone's time zone to the server. */
export function ProfileListener(): null {
  const { data: session } = useSession();
  const { mutate: updateProfile } = useUpdateProfile();
  const isAwaitingInvitation = session?.awaiting;
  const profileTimeZone = session?.user.timeZone;
  const timeZone = useDeviceTimeZone();

  useEffect(() => {
    const authSession = getAuthSession();
    if (authSession && isAwaitingInvitation !== undefined) {
      setAuthSession({ ...authSession, isAwaitingInvitation });
    }
  }, [isAwaitingInvitation]);

  useEffect(() => {
    if (timeZone && profileTimeZone && timeZone !== profileTimeZone) {
      updateProfile({ timeZone });
    }
  }, [profileTimeZone, timeZone, updateProfile]);

  return null;
}

/** Read again on each return to the foreground, since the app can stay open during a journey. */
function useDeviceTimeZone(): string | undefined {
  return useSyncExternalStore(focusManager.subscribe, getDeviceTimeZone);
}
