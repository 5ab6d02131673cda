import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionDetail } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/Surface';
import { formatLongDate } from '@/utils/dates';

export function TransactionFacts({ transaction }: { transaction: TransactionDetail }): ReactNode {
  const { t } = useTranslation('activity');
  const { amountCents, counterparty, createdAt } = transaction;
  return (
    <RowGroup>
      <DetailRow label={t(amountCents > 0 ? 'detail.from' : 'detail.to')} value={counterparty} />
      <DetailRow label={t('detail.date')} value={formatLongDate(createdAt)} />
    </RowGroup>
  );
}
