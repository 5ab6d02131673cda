import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClosingEstimate } from '@/api/generated';
import { useClosingEstimate, useCreateClosingWithdrawal } from '@/api/privacy.api';
import { useDestinations } from '@/api/withdrawals.api';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { getDestinationName } from '@/components/withdrawals/payoutTerms';
import { showToast } from '@/store/toast.store';
import { formatWeekdayDate } from '@/utils/dates';
import { formatAmount, formatCents, formatRate } from '@/utils/money';

export function ClosingWithdrawalScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const destinationsQuery = useDestinations();
  const [selectedId, setSelectedId] = useState<string>();
  const destinations = destinationsQuery.data ?? [];
  const destinationId = selectedId ?? destinations[0]?.id;
  const estimate = useClosingEstimate(destinationId);
  const createWithdrawal = useCreateClosingWithdrawal();
  const addAction = {
    label: t('closing.add'),
    onPress: () => navigation.navigate('DestinationForm'),
  };

  function showWithdrawal({ transactionId }: { transactionId: string }): void {
    showToast(t('closing.done'));
    navigation.dispatch(StackActions.replace('TransactionDetail', { transactionId }));
  }

  if (!destinationId) {
    return (
      <ScrollScreen header={t('closing.title')} queries={[destinationsQuery]}>
        <QueryContent query={destinationsQuery}>
          {() => (
            <EmptyState
              icon="globe-outline"
              title={t('closing.emptyTitle')}
              message={t('closing.emptyMessage')}
              action={addAction}
            />
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={t('closing.title')}
      queries={[destinationsQuery, estimate]}
      footer={
        <SubmitButton
          icon="finger-print"
          label={t('closing.submit')}
          isDisabled={!estimate.isSuccess}
          isLoading={createWithdrawal.isPending}
          error={createWithdrawal.error}
          onPress={() => createWithdrawal.mutate({ destinationId }, { onSuccess: showWithdrawal })}
        />
      }
    >
      <Typography color="textSecondary">{t('closing.message')}</Typography>
      <SelectField
        label={t('closing.destination')}
        options={destinations.map((destination) => ({
          value: destination.id,
          label: `${getDestinationName(destination)} · ${destination.summary}`,
        }))}
        value={destinationId}
        onChange={setSelectedId}
      />
      <QueryContent query={estimate}>{(data) => <EstimateRows estimate={data} />}</QueryContent>
      <LinkButton {...addAction} />
    </ScrollScreen>
  );
}

function EstimateRows({ estimate }: { estimate: ClosingEstimate }): ReactNode {
  const { t } = useTranslation('privacy');
  const { sourceCents, rate, targetAmount, targetCurrency, expectedOn } = estimate;
  return (
    <RowGroup>
      <DetailRow label={t('closing.balance')} value={formatCents(sourceCents)} />
      <DetailRow label={t('closing.fee')} value={formatCents(0)} />
      <DetailRow label={t('closing.rate')} value={formatRate(rate, targetCurrency)} />
      <DetailRow label={t('closing.received')} value={formatAmount(targetAmount, targetCurrency)} />
      <DetailRow label={t('closing.expected')} value={formatWeekdayDate(expectedOn)} />
    </RowGroup>
  );
}
