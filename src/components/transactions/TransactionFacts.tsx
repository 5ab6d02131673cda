import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionDetail } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/Surface';
import { formatLongDate } from '@/utils/dates';
import { formatAmount, formatCents, formatRate, USD } from '@/utils/money';

export function TransactionFacts({ transaction }: { transaction: TransactionDetail }): ReactNode {
  const { t } = useTranslation('activity');
  const {
    amountCents,
    counterparty,
    foreignAmount,
    foreignCurrency,
    settledAt,
    withdrawal,
    cardSpend,
  } = transaction;
  const isConverted = foreignCurrency !== '' && foreignCurrency !== USD.code;
  const rate = withdrawal?.rate ?? cardSpend?.rate;
  const facts = [
    [
      t(transaction.status === 'processing' ? 'detail.youReceive' : 'detail.payoutAmount'),
      withdrawal && formatAmount(withdrawal.targetAmount, withdrawal.targetCurrency),
    ],
    [
      t('detail.foreignAmount'),
      isConverted && !withdrawal && foreignAmount && formatAmount(foreignAmount, foreignCurrency),
    ],
    [t('detail.rate'), isConverted && rate && formatRate(rate, foreignCurrency)],
    [t('detail.fee'), formatCents(transaction.feeCents)],
    [t(amountCents > 0 ? 'detail.from' : 'detail.to'), counterparty],
    [t('detail.account'), withdrawal?.destinationSummary],
    [t('detail.card'), cardSpend && `•••• ${cardSpend.cardLast4}`],
    [t('detail.date'), formatLongDate(transaction.createdAt)],
    [t('detail.settled'), settledAt && formatLongDate(settledAt)],
    [t('detail.reference'), withdrawal?.reference],
    [t('detail.payoutReference'), withdrawal?.payoutReference],
  ] as const;
  return (
    <RowGroup>
      {facts.map(
        ([label, value]) => value && <DetailRow key={label} label={label} value={value} />,
      )}
    </RowGroup>
  );
}
