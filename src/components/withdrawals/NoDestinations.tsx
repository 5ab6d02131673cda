import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoDestinations({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation('withdrawals');
  return (
    <EmptyState
      icon="business-outline"
      title={t('destinations.emptyTitle')}
      message={t('destinations.emptyMessage')}
      action={{ label: t('destinations.add'), onPress: onAdd }}
    />
  );
}
