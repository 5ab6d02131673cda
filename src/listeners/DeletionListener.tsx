import moment from 'moment';
import { useEffect } from 'react';

import { useDeletionOverview } from '@/api/privacy.api';
import { useSession } from '@/api/session.api';
import { useServices } from '@/services';
import { useAuthStore, useUserId } from '@/store/auth.store';
import { clearOutbox } from '@/store/outbox.store';

/** Erases the drafts, which survive other sign-outs, when a due deletion ends the session. */
export function DeletionListener(): null {
  const userId = useUserId();
  const { files } = useServices();
  const isRequested = useSession().data?.user.deletionStatus === 'requested';
  const dueAt = useDeletionOverview({ enabled: isRequested }).data?.dueAt;

  useEffect(() => {
    if (!isRequested || !dueAt) {
      return undefined;
    }
    return useAuthStore.subscribe(({ session }) => {
      if (!session && moment().isSameOrAfter(dueAt)) {
        void clearOutbox(userId, files);
      }
    });
  }, [dueAt, files, isRequested, userId]);

  return null;
}
