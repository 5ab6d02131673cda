import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/generated';
import { OutboxRow } from '@/components/outbox/OutboxRow';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Typography } from '@/components/ui/Typography';
import type { ExpenseItem } from '@/store/outboxItem';
import { formatShortDate } from '@/utils/dates';
import { formatAmount, formatCents, USD } from '@/utils/money';

import { DeleteExpenseSheet } from './DeleteExpenseSheet';
import { CATEGORY_ICONS, isEditable } from './expenseAppearance';

export function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { id, status, merchant, date, amount, currency, usdCents, category } = expense;
  const row = (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      title={merchant}
      subtitle={
        status === 'rejected'
          ? `“${expense.reviewerNote}”`
          : `${formatShortDate(date)} · ${t(`categories.${category}`)}`
      }
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: id })}
      trailing={
        <>
          <RowAmount amount={amount} currency={currency} />
          {currency !== USD.code && (
            <Typography variant="caption" color="textSecondary">
              {usdCents === null ? t('list.ratePending') : formatCents(usdCents)}
            </Typography>
          )}
        </>
      }
    />
  );
  // The key stops the list from recycling an open swipe action for another expense.
  return isEditable(expense) ? (
    <DeletableRow key={id} expense={expense}>
      {row}
    </DeletableRow>
  ) : (
    row
  );
}

export function ExpenseItemRow({ item }: { item: ExpenseItem }): ReactNode {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { merchant, date, currency, category } = item.values;
  return (
    <OutboxRow
      key={item.id}
      item={item}
      icon={CATEGORY_ICONS[category]}
      title={merchant.trim() || t('list.untitled')}
      subtitle={`${formatShortDate(date)} · ${t(`categories.${category}`)}`}
      trailing={
        item.decimalAmount ? <RowAmount amount={item.decimalAmount} currency={currency} /> : null
      }
      onEdit={() => navigation.navigate('ExpenseForm', { itemId: item.id })}
    />
  );
}

function RowAmount({ amount, currency }: Pick<Expense, 'amount' | 'currency'>): ReactNode {
  return (
    <Typography variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
      {formatAmount(amount, currency)}
    </Typography>
  );
}

function DeletableRow({ expense, children }: PropsWithChildren<{ expense: Expense }>): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <SwipeToDelete onDelete={() => setIsDeleting(true)}>{children}</SwipeToDelete>
      <DeleteExpenseSheet
        expense={expense}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}
