import { useEffect } from 'react';

import { clearPersistedCache } from '@/api/queryCache';
import { useServices } from '@/services';
import { DOWNLOAD_DIRECTORY } from '@/services/files';
import { DEVICE_SECRET_KEY, SESSION_KEY, useAuthStore } from '@/store/auth.store';

/** Stores the session, and clears credentials and cached data when it ends. Drafts stay. */
export function SessionStorageListener(): null {
  const { files, secureStorage } = useServices();

  useEffect(
    () =>
      useAuthStore.subscribe(({ session }, { session: previousSession }) => {
        if (session) {
          void secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
        } else if (previousSession) {
          void secureStorage.removeItem(SESSION_KEY);
          void secureStorage.removeItem(DEVICE_SECRET_KEY);
          void clearPersistedCache(previousSession.userId);
          void files.deleteDirectory(DOWNLOAD_DIRECTORY);
        }
      }),
    [files, secureStorage],
  );

  return null;
}
