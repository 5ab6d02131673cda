import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPreference } from '@/api/generated';
import { useUpdateNotificationPreference } from '@/api/notifications.api';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/store/toast.store';

import { CATEGORY_ICONS } from './categoryIcons';

export type PreferenceField = 'isPushEnabled' | 'isEmailEnabled';

interface PreferenceRowProps {
  preference: NotificationPreference;
  field: PreferenceField;
}

export function PreferenceRow({ preference, field }: PreferenceRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const update = useUpdateNotificationPreference();
  const { category } = preference;
  const isRequired = category === 'security' && field === 'isEmailEnabled';
  const pendingValue = update.isPending ? update.variables[field] : undefined;

  function saveValue(value: boolean): void {
    // Two requests at once could reach the server in either order.
    if (!update.isPending) {
      update.mutate({ category, [field]: value }, { onError: showErrorToast });
    }
  }

  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      title={t(`categories.${category}.title`)}
      subtitle={t(isRequired ? 'preferences.required' : `categories.${category}.description`)}
      value={pendingValue ?? preference[field]}
      isDisabled={isRequired || !isOnline}
      onChange={saveValue}
    />
  );
}
