import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutMethod } from '@/api/generated';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

import { describeTerms, DESTINATION_ICONS } from './payoutTerms';

interface PayoutMethodRowProps extends Pick<ListRowProps, 'trailing' | 'hasChevron' | 'onPress'> {
  method: PayoutMethod;
}

export function PayoutMethodRow({ method, ...rowProps }: PayoutMethodRowProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  return (
    <ListRow
      {...rowProps}
      icon={DESTINATION_ICONS[method.type]}
      title={t(`types.${method.type}`)}
      subtitle={describeTerms(method)}
    />
  );
}
