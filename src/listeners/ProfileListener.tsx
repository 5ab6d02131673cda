import { useEffect } from 'react';

import { useCurrencies, useFxRates } from '@/api/reference.api';
import { useSession, useUpdateProfile } from '@/api/session.api';
import { getAuthSession, setAuthSession } from '@/store/auth.store';
import { getDeviceTimeZone } from '@/utils/locale';

/** Keeps the phone and the worker's profile in step. */
export function ProfileListener(): null {
  const { data: session } = useSession();
  const { mutate: updateProfile } = useUpdateProfile();
  const isAwaitingInvitation = session?.awaiting;
  const profileTimeZone = session?.user.timeZone;

  // Forms need these while offline, so they are loaded before any form opens.
  useCurrencies();
  useFxRates();

  useEffect(() => {
    const authSession = getAuthSession();
    if (authSession && isAwaitingInvitation !== undefined) {
      setAuthSession({ ...authSession, isAwaitingInvitation });
    }
  }, [isAwaitingInvitation]);

  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (timeZone && profileTimeZone && timeZone !== profileTimeZone) {
      updateProfile({ timeZone });
    }
  }, [profileTimeZone, updateProfile]);

  return null;
}
