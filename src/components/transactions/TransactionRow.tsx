import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Typography } from '@/components/ui/Typography';
import { formatRelativeDay } from '@/utils/dates';
import { formatAmount, HIDDEN_AMOUNT, USD } from '@/utils/money';

import { TransactionAmount } from './TransactionAmount';
import { STATUS_TONES, TRANSACTION_ICONS } from './transactionAppearance';

interface TransactionRowProps {
  transaction: Transaction;
  formatDate?: (timestamp: string) => string;
  isAmountHidden?: boolean;
}

export function TransactionRow({
  transaction,
  formatDate = formatRelativeDay,
  isAmountHidden,
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { id, type, status, counterparty, foreignAmount, foreignCurrency, failureReason } =
    transaction;
  const isWithdrawal = type === 'withdrawal';
  const hasForeignAmount = foreignAmount && foreignCurrency !== USD.code && !isWithdrawal;
  const details = [
    formatDate(transaction.createdAt),
    failureReason ||
      (hasForeignAmount && !isAmountHidden && formatAmount(foreignAmount, foreignCurrency)),
  ];
  return (
    <ListRow
      icon={TRANSACTION_ICONS[type]}
      title={
        isWithdrawal && foreignCurrency ? `${counterparty} · ${foreignCurrency}` : counterparty
      }
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <>
          {isAmountHidden ? (
            <Typography variant="bodyStrong">{HIDDEN_AMOUNT}</Typography>
          ) : (
            <TransactionAmount transaction={transaction} variant="bodyStrong" />
          )}
          <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
        </>
      }
      onPress={() =>
        navigation.dispatch(StackActions.push('TransactionDetail', { transactionId: id }))
      }
    />
  );
}
