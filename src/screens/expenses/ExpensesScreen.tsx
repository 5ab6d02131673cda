import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpenses } from '@/api/expenses.api';
import { ExpenseItemRow, ExpenseRow } from '@/components/expenses/ExpenseRow';
import { ExpenseTotalsCard } from '@/components/expenses/ExpenseTotalsCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionedList } from '@/components/ui/SectionedList';
import { useOutboxItems } from '@/store/outbox.store';
import { isOutboxItem } from '@/store/outboxItem';

import { type ExpenseListRow, groupExpenses, mergeExpenses, sumExpenses } from './expenseList';

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const query = useExpenses();
  const outboxItems = useOutboxItems();
  const sections = useMemo(
    () =>
      groupExpenses(mergeExpenses(query.data ?? [], outboxItems)).map(({ name, items }) => ({
        title: t(`groups.${name}`),
        items,
      })),
    [outboxItems, query.data, t],
  );
  const addAction = { label: t('list.add'), onPress: () => navigation.navigate('ExpenseForm') };

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('list.title')}
          action={
            <IconButton {...addAction} label={t('form.newTitle')} icon="add" variant="filled" />
          }
        />
      }
    >
      <SectionedList
        query={query}
        sections={sections}
        renderItem={renderRow}
        header={query.data?.length ? <ExpenseTotalsCard {...sumExpenses(query.data)} /> : null}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={addAction}
          />
        }
      />
    </ScreenFrame>
  );
}

function renderRow(row: ExpenseListRow): ReactNode {
  return isOutboxItem(row) ? <ExpenseItemRow item={row} /> : <ExpenseRow expense={row} />;
}
