import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '@/api/activity.api';
import type { Transaction } from '@/api/generated';
import { AccountNotices } from '@/components/home/AccountNotices';
import { BalanceCard } from '@/components/home/BalanceCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { QuickActions } from '@/components/home/QuickActions';
import { PushPrompt } from '@/components/notifications/PushPrompt';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { RowGroup } from '@/components/ui/Surface';
import { usePreferencesStore } from '@/store/preferences.store';

const SKELETON = (
  <>
    <SkeletonBlock height={136} radius="featureCard" />
    <SkeletonBlock height={92} />
    <SkeletonRows rowCount={5} />
  </>
);

export function HomeScreen(): ReactNode {
  const home = useHome();
  return (
    <ScrollScreen header={<HomeHeader />} queries={[home]}>
      <QueryContent query={home} skeleton={SKELETON}>
        {({ wallet, nextPayday, transactions, unsignedContracts }) => (
          <>
            <BalanceCard wallet={wallet} nextPayday={nextPayday} />
            <QuickActions />
            <AccountNotices unsignedContracts={unsignedContracts} />
            <RecentActivity transactions={transactions} />
            <PushPrompt />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function RecentActivity({ transactions }: { transactions: Transaction[] }): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const navigation = useNavigation();
  const isBalanceHidden = usePreferencesStore((state) => state.isBalanceHidden);

  if (transactions.length === 0) {
    return (
      <EmptyState
        icon="wallet-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('home.recentActivity')}
        action={{ label: t('common:seeAll'), onPress: () => navigation.navigate('Transactions') }}
      />
      <RowGroup>
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            isAmountHidden={isBalanceHidden}
          />
        ))}
      </RowGroup>
    </>
  );
}
