import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission } from '@/api/push.api';
import { useSession } from '@/api/session.api';
import { ProfileSummary } from '@/components/settings/ProfileSummary';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';

export function AccountSettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const session = useSession();
  return (
    <ScrollScreen header={t('title')} queries={[session]}>
      <QueryContent query={session} skeleton={<SkeletonRows rowCount={1} />}>
        {({ user }) => <ProfileSummary user={user} />}
      </QueryContent>
      <SectionHeader title={t('theme.title')} />
      <ThemePicker />
      <SectionHeader title={t('account')} />
      <AccountRows />
      <SectionHeader title={t('data.title')} />
      <DataRows isDeletionRequested={session.data?.user.deletionStatus === 'requested'} />
      <SignOutButton />
    </ScrollScreen>
  );
}

function AccountRows(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isPushAllowed = usePushPermission() === 'granted';
  return (
    <RowGroup>
      <ListRow
        hasChevron
        icon="business-outline"
        title={t('destinations.title')}
        subtitle={t('destinations.summary')}
        onPress={() => navigation.navigate('Destinations')}
      />
      <ListRow
        hasChevron
        icon="notifications-outline"
        title={t('notifications.title')}
        subtitle={t(isPushAllowed ? 'notifications.pushOn' : 'notifications.pushOff')}
        onPress={() => navigation.navigate('NotificationPreferences')}
      />
      <ListRow
        hasChevron
        icon="phone-portrait-outline"
        title={t('devices.title')}
        subtitle={t('devices.summary')}
        onPress={() => navigation.navigate('Devices')}
      />
      <ListRow
        hasChevron
        icon="help-buoy-outline"
        title={t('help.title')}
        subtitle={t('help.summary')}
        onPress={() => navigation.navigate('Help')}
      />
    </RowGroup>
  );
}

function DataRows({ isDeletionRequested }: { isDeletionRequested: boolean }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'data' });
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        hasChevron
        icon="download-outline"
        title={t('download')}
        onPress={() => navigation.navigate('DownloadData')}
      />
      <ListRow
        hasChevron
        icon="trash-outline"
        iconTone="danger"
        title={t('delete')}
        trailing={isDeletionRequested && <StatusChip tone="warning" label={t('requested')} />}
        onPress={() => navigation.navigate('DeleteData')}
      />
    </RowGroup>
  );
}
