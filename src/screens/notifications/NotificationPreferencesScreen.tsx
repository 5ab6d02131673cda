import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPreferences } from '@/api/notifications.api';
import { useSession } from '@/api/session.api';
import { type PreferenceField, PreferenceRow } from '@/components/notifications/PreferenceRow';
import { PushPermissionStatus } from '@/components/notifications/PushPermissionStatus';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { RowGroup } from '@/components/ui/Surface';

const FIELDS: PreferenceField[] = ['isPushEnabled', 'isEmailEnabled'];

export function NotificationPreferencesScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const preferences = useNotificationPreferences();
  const [field, setField] = useState<PreferenceField>('isPushEnabled');
  return (
    <ScrollScreen header={t('preferences.title')} queries={[preferences]}>
      <SegmentedControl
        label={t('preferences.channel')}
        options={FIELDS.map((value) => ({ value, label: t(`preferences.${value}`) }))}
        value={field}
        onChange={setField}
      />
      {field === 'isPushEnabled' ? <PushPermissionStatus /> : <EmailStatus />}
      <QueryContent query={preferences} skeleton={<SkeletonRows rowCount={7} />}>
        {(rows) => (
          <RowGroup key={field}>
            {rows.map((preference) => (
              <PreferenceRow key={preference.category} preference={preference} field={field} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function EmailStatus(): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'preferences' });
  const user = useSession().data?.user;
  if (!user) {
    return null;
  }
  const { email, isEmailConfirmed } = user;
  return (
    <Notice
      icon="mail-outline"
      tone={isEmailConfirmed ? 'neutral' : 'warning'}
      message={t(isEmailConfirmed ? 'emailAddress' : 'emailUnconfirmed', { email })}
    />
  );
}
