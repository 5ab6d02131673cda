import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpenses } from '@/api/expenses.api';
import type { Contract, Currency } from '@/api/generated';
import { ExpenseFields } from '@/components/expenses/ExpenseFields';
import { ReceiptPicker } from '@/components/expenses/ReceiptPicker';
import { ContractField } from '@/components/outbox/ContractField';
import { OutboxFormHeader } from '@/components/outbox/OutboxFormHeader';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Stack } from '@/components/ui/Stack';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type ItemContent, useOutboxForm } from '@/hooks/useOutboxForm';
import { useOutboxItems } from '@/store/outbox.store';
import type { ExpenseItem } from '@/store/outboxItem';
import { showErrorToast } from '@/store/toast.store';

import { createExpenseSchema, type ExpenseFormValues, toDecimalAmount } from './expenseFormValues';
import { hasDuplicate, mergeExpenses } from './expenseList';
import { applyReading } from './receiptReading';
import { useReceiptCapture } from './useReceiptCapture';

interface ExpenseFormProps {
  title: string;
  item: ExpenseItem | undefined;
  expenseId: string | undefined;
  contracts: readonly Contract[];
  currencies: readonly Currency[];
  initialValues: ExpenseFormValues;
}

export function ExpenseForm({
  title,
  item,
  expenseId,
  contracts,
  currencies,
  initialValues,
}: ExpenseFormProps): ReactNode {
  const { t } = useTranslation('expenses');
  const isOnline = useIsOnline();
  const outboxForm = useOutboxForm({
    editedItemId: item?.id,
    getAcceptedAction: (serverId) => StackActions.popTo('ExpenseDetail', { expenseId: serverId }),
  });

  function toItemContent(values: ExpenseFormValues): ItemContent {
    const decimalAmount = toDecimalAmount(values, currencies);
    return { kind: 'expense', values, decimalAmount, expenseId };
  }

  const form = useForm({
    initialValues,
    validationSchema: createExpenseSchema(currencies, contracts),
    onSubmit: (values) => outboxForm.submitItem(toItemContent(values)),
  });

  const capture = useReceiptCapture({
    onChange: (receipt) =>
      form.setValues((values) => ({ ...values, receipt, ocrConfidence: null })),
    onRead: (reading) => form.setValues((values) => applyReading(values, reading, currencies)),
  });

  const decimalAmount = toDecimalAmount(form.values, currencies);
  const otherRows = mergeExpenses(useExpenses().data ?? [], useOutboxItems()).filter(
    ({ id }) => id !== outboxForm.itemId && id !== expenseId,
  );
  const isDuplicate = hasDuplicate(otherRows, { ...form.values, amount: decimalAmount });
  const isBusy = form.isSubmitting || outboxForm.isLeaving;

  function saveDraft(): void {
    outboxForm.saveDraft(toItemContent(form.values)).catch(showErrorToast);
  }

  // The offline label is too long to share a row.
  const ButtonLayout = isOnline ? Columns : Stack;
  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <ButtonLayout gap="sm">
        <Button
          variant="secondary"
          label={t('form.saveDraft')}
          isDisabled={isBusy}
          onPress={saveDraft}
        />
        <Button
          label={t(isOnline ? 'form.submit' : 'outbox.sendLater')}
          isLoading={isBusy}
          onPress={form.submitForm}
        />
      </ButtonLayout>
    </>
  );

  return (
    <ScrollScreen
      header={<OutboxFormHeader title={title} item={item} onDiscarded={outboxForm.leaveForm} />}
      footer={footer}
    >
      {item?.refusalReason ? <Notice tone="danger" message={item.refusalReason} /> : null}
      <ReceiptPicker receipt={form.values.receipt} capture={capture} />
      {!expenseId && <ContractField contracts={contracts} {...form.bindField('contractId')} />}
      <ExpenseFields form={form} decimalAmount={decimalAmount} />
      {isDuplicate && !isBusy && (
        <Notice tone="warning" title={t('duplicate.title')} message={t('duplicate.message')} />
      )}
      <DiscardPrompt hasUnsavedInput={form.dirty && !isBusy} />
    </ScrollScreen>
  );
}
