import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination } from '@/api/generated';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';

import { DESTINATION_ICONS, getDestinationName } from './payoutTerms';

interface DestinationRowProps extends Pick<
  ListRowProps,
  'trailing' | 'hasChevron' | 'onPress' | 'children'
> {
  destination: Destination;
}

export function DestinationRow({ destination, ...rowProps }: DestinationRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      icon={DESTINATION_ICONS[destination.type]}
      title={getDestinationName(destination)}
      subtitle={destination.summary}
    />
  );
}

export function VerificationChip({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation('withdrawals');
  return destination.verified ? (
    <StatusChip tone="success" label={t('destinations.verified')} />
  ) : (
    <StatusChip tone="warning" label={t('destinations.unverified')} />
  );
}
