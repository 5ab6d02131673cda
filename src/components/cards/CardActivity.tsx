import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/api/generated';
import type { QueryState } from '@/api/queryState';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { ListRow } from '@/components/ui/ListRow';
import { QueryStatus } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { RowGroup } from '@/components/ui/Surface';

const RECENT_TRANSACTION_COUNT = 3;

interface CardActivityProps {
  cardId: string;
  query: QueryState<Transaction[]>;
}

export function CardActivity({ cardId, query }: CardActivityProps): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const navigation = useNavigation();
  const transactions = query.data?.slice(0, RECENT_TRANSACTION_COUNT);
  const seeAllAction = {
    label: t('common:seeAll'),
    onPress: () => navigation.navigate('Transactions', { cardId }),
  };

  return (
    <>
      <SectionHeader
        title={t('activity.title')}
        action={transactions?.length ? seeAllAction : undefined}
      />
      {transactions ? (
        <RowGroup>
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
          {transactions.length === 0 && (
            <ListRow
              icon="bag-handle-outline"
              title={t('activity.emptyTitle')}
              subtitle={t('activity.emptyMessage')}
            />
          )}
        </RowGroup>
      ) : (
        <QueryStatus query={query} skeleton={<SkeletonRows rowCount={2} />} />
      )}
    </>
  );
}
