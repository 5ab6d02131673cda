import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteSignOut } from '@/api/devices.api';
import type { Device } from '@/api/generated';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { showToast } from '@/store/toast.store';

interface RemoteSignOutSheetProps {
  /** Without a device, the sheet signs out every device but this one. */
  device?: Device;
  onClose: () => void;
}

export function RemoteSignOutSheet({ device, onClose }: RemoteSignOutSheetProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'devices' });
  const signOut = useRemoteSignOut(device?.id);
  const scope = device ? 'single' : 'all';

  function reportSuccess(): void {
    onClose();
    showToast(t(`${scope}.done`));
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t(`${scope}.title`, { name: device?.deviceName || t('unnamed') })}
      message={t(`${scope}.message`)}
      confirmLabel={t(`${scope}.confirm`)}
      mutation={signOut}
      onConfirm={() => signOut.mutate(undefined, { onSuccess: reportSuccess })}
      onClose={onClose}
    />
  );
}
