import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission } from '@/api/push.api';
import { useSession } from '@/api/session.api';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { RowGroup } from '@/components/ui/Surface';
import { sizes } from '@/theme/metrics';

export function AccountSettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const session = useSession();
  const isPushAllowed = usePushPermission() === 'granted';
  return (
    <ScrollScreen header={t('title')} queries={[session]}>
      <QueryContent query={session} skeleton={<SkeletonRows rowCount={1} />}>
        {({ user }) => (
          <RowGroup>
            <ListRow
              hasChevron
              leading={<Avatar name={user.fullName} size={sizes.button} />}
              title={user.fullName}
              subtitle={user.email}
              onPress={() => navigation.navigate('PersonalDetails')}
            />
          </RowGroup>
        )}
      </QueryContent>

      <SectionHeader title={t('theme.title')} />
      <ThemePicker />

      <SectionHeader title={t('account')} />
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

      <SignOutButton />
    </ScrollScreen>
  );
}
