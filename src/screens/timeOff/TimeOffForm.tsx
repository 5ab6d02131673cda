import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useLeaveBalances, useTimeOffRequests } from '@/api/timeOff.api';
import { ContractField } from '@/components/outbox/ContractField';
import { OutboxFormHeader } from '@/components/outbox/OutboxFormHeader';
import type { SignedContracts } from '@/components/outbox/SignedContractGate';
import { LeaveDateFields } from '@/components/timeOff/LeaveDateFields';
import { LeaveImpact } from '@/components/timeOff/LeaveImpact';
import { LeaveTypeControl } from '@/components/timeOff/LeaveTypeControl';
import { Button } from '@/components/ui/Button';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxForm } from '@/hooks/useOutboxForm';
import { useOutboxItems } from '@/store/outbox.store';
import type { TimeOffItem } from '@/store/outboxItem';

import { getBlockingReason, type LeaveContext, type TimeOffFormValues } from './timeOffRules';

const MAX_NOTE_LENGTH = 1000;

interface TimeOffFormProps {
  item: TimeOffItem | undefined;
  contracts: SignedContracts;
  initialValues: TimeOffFormValues;
}

export function TimeOffForm({ item, contracts, initialValues }: TimeOffFormProps): ReactNode {
  const { t } = useTranslation(['timeOff', 'expenses']);
  const isOnline = useIsOnline();
  const outboxForm = useOutboxForm({
    editedItemId: item?.id,
    getAcceptedAction: (timeOffId) => StackActions.replace('TimeOffDetail', { timeOffId }),
  });
  const requiredDate = string().required(t('form.dateRequired'));
  const form = useForm({
    initialValues,
    validationSchema: object({ startDate: requiredDate, endDate: requiredDate }),
    onSubmit: (values) => outboxForm.submitItem({ kind: 'timeOff', values }),
  });
  const { values } = form;

  const context: LeaveContext = {
    contract: contracts.find(({ id }) => id === values.contractId) ?? contracts[0],
    balances: useLeaveBalances().data ?? [],
    requests: useTimeOffRequests().data ?? [],
    queuedRequests: useOutboxItems()
      .filter((other) => other.kind === 'timeOff')
      .filter(({ id, status }) => id !== outboxForm.itemId && status !== 'draft')
      .map((other) => other.values),
  };
  const hasDates = values.startDate !== '' && values.endDate !== '';
  const isBusy = form.isSubmitting || outboxForm.isLeaving;
  // Once the request is accepted, it would overlap itself.
  const blockingReason = hasDates && !isBusy ? getBlockingReason(values, context) : undefined;

  const footer = (
    <>
      {blockingReason ? (
        <Notice tone="danger" message={blockingReason} />
      ) : (
        <ErrorNotice error={form.submitError} />
      )}
      <Button
        label={isOnline ? t('form.submit') : t('expenses:outbox.sendLater')}
        isDisabled={blockingReason !== undefined}
        isLoading={isBusy}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScrollScreen
      header={
        <OutboxFormHeader title={t('form.title')} item={item} onDiscarded={outboxForm.leaveForm} />
      }
      footer={footer}
    >
      {item?.refusalReason && !form.dirty && !blockingReason ? (
        <Notice tone="danger" message={item.refusalReason} />
      ) : null}
      <ContractField contracts={contracts} {...form.bindField('contractId')} />
      <LeaveTypeControl value={values.leaveType} onChange={form.bindField('leaveType').onChange} />
      {values.leaveType === 'unpaid' && <Notice message={t('form.unpaidHint')} />}
      <LeaveDateFields form={form} contract={context.contract} />
      {hasDates && <LeaveImpact values={values} context={context} />}
      <TextField
        {...form.bindField('note')}
        label={t('form.note')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <DiscardPrompt hasUnsavedInput={form.dirty && !isBusy} />
    </ScrollScreen>
  );
}
