import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevices } from '@/api/devices.api';
import type { Device } from '@/api/generated';
import { RemoteSignOutSheet } from '@/components/settings/RemoteSignOutSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { formatDateTime, formatRelativeDay } from '@/utils/dates';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'devices' });
  const devices = useDevices();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasOtherDevices = devices.data?.some((device) => !device.isCurrent);
  const footer = hasOtherDevices && (
    <Button variant="danger" label={t('all.action')} onPress={() => setIsConfirming(true)} />
  );
  return (
    <ScrollScreen header={t('title')} footer={footer} queries={[devices]}>
      <Typography color="textSecondary">{t('introduction')}</Typography>
      <QueryContent query={devices} skeleton={<SkeletonRows rowCount={2} />}>
        {(rows) => (
          <RowGroup>
            {rows.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      {isConfirming && <RemoteSignOutSheet onClose={() => setIsConfirming(false)} />}
    </ScrollScreen>
  );
}

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'devices' });
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.deviceName || t('unnamed');
  const signInText = t('signedIn', { time: formatDateTime(device.createdAt) });

  if (device.isCurrent) {
    return (
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={signInText}
        trailing={<StatusChip tone="success" label={t('current')} />}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        iconTone="neutral"
        title={name}
        subtitle={`${signInText}\n${t('lastUsed', { day: formatRelativeDay(device.lastUsedAt) })}`}
        trailing={
          <IconButton
            icon="log-out-outline"
            color="danger"
            label={t('single.action', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <RemoteSignOutSheet device={device} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
