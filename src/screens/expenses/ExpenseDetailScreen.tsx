import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpense } from '@/api/expenses.api';
import type { Expense } from '@/api/generated';
import { DeleteExpenseSheet } from '@/components/expenses/DeleteExpenseSheet';
import { isEditable } from '@/components/expenses/expenseAppearance';
import { ExpenseSummary } from '@/components/expenses/ExpenseSummary';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Row, Stack } from '@/components/ui/Stack';
import { useUnsentChanges } from '@/store/outbox.store';

const SKELETON = (
  <Stack align="center">
    <SkeletonBlock width={56} height={56} radius="pill" />
    <SkeletonBlock width="45%" height={72} />
    <SkeletonBlock height={190} />
    <SkeletonBlock height={260} />
  </Stack>
);

export function ExpenseDetailScreen({
  route,
}: StaticScreenProps<{ expenseId: string }>): ReactNode {
  const { t } = useTranslation('expenses');
  const query = useExpense(route.params.expenseId);
  return (
    <ScrollScreen
      header={t('detail.title')}
      queries={[query]}
      footer={query.data && isEditable(query.data) && <ExpenseActions expense={query.data} />}
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(expense) => <ExpenseSummary expense={expense} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function ExpenseActions({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const unsentChanges = useUnsentChanges(expense.id);

  if (unsentChanges && unsentChanges.status !== 'draft') {
    return <Notice tone="info" icon="time-outline" message={t('detail.changesWaiting')} />;
  }
  const formParams = unsentChanges ? { itemId: unsentChanges.id } : { expense };
  return (
    <Row gap="sm" align="stretch">
      <Button variant="danger" label={t('common:delete')} onPress={() => setIsDeleting(true)} />
      <Stack fill>
        <Button
          label={t('detail.edit')}
          onPress={() => navigation.navigate('ExpenseForm', formParams)}
        />
      </Stack>
      <DeleteExpenseSheet
        expense={expense}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
        onDeleted={navigation.goBack}
      />
    </Row>
  );
}
