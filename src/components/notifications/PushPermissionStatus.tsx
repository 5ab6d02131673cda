import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission, useRequestPushPermission } from '@/api/push.api';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services';

/** The state of the system's permission, with the action that turns it on. */
export function PushPermissionStatus(): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'permission' });
  const { push } = useServices();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();

  if (!permission) {
    return null;
  }
  if (permission === 'granted') {
    return <Notice tone="success" message={t('granted')} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={t(permission)}
        message={t('inAppOnly')}
      />
      {permission === 'denied' ? (
        <Button label={t('openSettings')} onPress={push.openSystemSettings} />
      ) : (
        <Button label={t('request')} onPress={requestPermission} />
      )}
    </>
  );
}
