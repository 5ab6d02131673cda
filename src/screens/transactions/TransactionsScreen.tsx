import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransactions } from '@/api/activity.api';
import { TransactionStatus, TransactionType } from '@/api/generated';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchField } from '@/components/ui/SearchField';
import { groupIntoSections, SectionedList } from '@/components/ui/SectionedList';
import { Row } from '@/components/ui/Stack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatDayTitle, formatTime } from '@/utils/dates';

const SEARCH_DEBOUNCE_MS = 250;

export function TransactionsScreen({
  route,
}: StaticScreenProps<{ cardId: string } | undefined>): ReactNode {
  const { t } = useTranslation('activity');
  const [type, setType] = useState<TransactionType>();
  const [status, setStatus] = useState<TransactionStatus>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS) || undefined;
  const transactions = useTransactions({ ...route.params, type, status, search });
  const sections = useMemo(
    () => groupIntoSections(transactions.data ?? [], ({ createdAt }) => formatDayTitle(createdAt)),
    [transactions.data],
  );

  function clearFilters(): void {
    setType(undefined);
    setStatus(undefined);
    setSearchText('');
  }

  const filters = (
    <>
      <SearchField label={t('list.search')} value={searchText} onChange={setSearchText} />
      <Row wrap gap="sm">
        <FilterChip
          title={t('list.type')}
          allLabel={t('list.allTypes')}
          options={Object.values(TransactionType).map((value) => ({
            value,
            label: t(`types.${value}`),
          }))}
          value={type}
          onChange={setType}
        />
        <FilterChip
          title={t('list.status')}
          allLabel={t('list.allStatuses')}
          options={Object.values(TransactionStatus).map((value) => ({
            value,
            label: t(`statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </Row>
    </>
  );
  const emptyState =
    type || status || search ? (
      <EmptyState
        icon="search-outline"
        title={t('list.noMatchesTitle')}
        message={t('list.noMatchesMessage')}
        action={{ label: t('list.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="wallet-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );

  return (
    <ScreenFrame header={t('list.title')}>
      <SectionedList
        query={transactions}
        sections={sections}
        renderItem={(transaction) => (
          <TransactionRow transaction={transaction} formatDate={formatTime} />
        )}
        header={filters}
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}
