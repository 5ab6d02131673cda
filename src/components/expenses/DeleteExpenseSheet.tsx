import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteExpense } from '@/api/expenses.api';
import type { Expense } from '@/api/generated';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { discardOutboxItem, useUnsentChanges } from '@/store/outbox.store';
import { showToast } from '@/store/toast.store';
import { formatAmount } from '@/utils/money';

interface DeleteExpenseSheetProps {
  expense: Expense;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteExpenseSheet({
  expense,
  isVisible,
  onClose,
  onDeleted,
}: DeleteExpenseSheetProps): ReactNode {
  const { t } = useTranslation('expenses');
  const unsentChanges = useUnsentChanges(expense.id);
  const deletion = useDeleteExpense(() => {
    if (unsentChanges) {
      void discardOutboxItem(unsentChanges.id);
    }
    onClose();
    showToast(t('delete.done'));
    onDeleted?.();
  });
  const amount = formatAmount(expense.amount, expense.currency);
  return (
    <ConfirmationSheet
      isDestructive
      isVisible={isVisible}
      title={t('delete.title')}
      message={t('delete.message', { merchant: expense.merchant, amount })}
      confirmLabel={t('delete.confirm')}
      mutation={deletion}
      onConfirm={() => deletion.mutate(expense.id)}
      onClose={onClose}
    />
  );
}
