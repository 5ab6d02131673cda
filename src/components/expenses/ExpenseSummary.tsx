import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';
import { Timeline } from '@/components/ui/Timeline';
import { Typography } from '@/components/ui/Typography';
import { getServerReceipt } from '@/screens/expenses/expenseFormValues';
import { radii } from '@/theme/metrics';
import { formatLongDate } from '@/utils/dates';
import { formatAmount, formatCents, formatRate, USD } from '@/utils/money';

import { CATEGORY_ICONS, isEditable, STATUS_TONES } from './expenseAppearance';
import { buildExpenseTimeline } from './expenseTimeline';
import { ReceiptPreview } from './ReceiptPreview';

export function ExpenseSummary({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation('expenses');
  const { status, amount, currency, rate, usdCents, category, note, reviewerNote } = expense;
  const receipt = getServerReceipt(expense);
  const isForeign = currency !== USD.code;

  return (
    <>
      <Stack gap="xs" align="center">
        <IconCircle name={CATEGORY_ICONS[category]} tone={STATUS_TONES[status]} size={56} />
        <Typography variant="amountLarge" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(amount, currency)}
        </Typography>
        <Typography variant="name" align="center">
          {expense.merchant}
        </Typography>
        <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Stack>
      {reviewerNote ? (
        <Notice
          tone={isEditable(expense) ? 'warning' : 'neutral'}
          icon="chatbubble-outline"
          title={t('detail.reviewerNote')}
          message={reviewerNote}
        />
      ) : null}
      {expense.isDuplicate && (
        <Notice tone="warning" title={t('duplicate.title')} message={t('duplicate.message')} />
      )}
      <Timeline entries={buildExpenseTimeline(expense)} />
      <RowGroup>
        {isForeign && (
          <DetailRow
            label={t('detail.usdEquivalent')}
            value={usdCents === null ? t('detail.waitingForRate') : formatCents(usdCents)}
          />
        )}
        {isForeign && rate ? (
          <DetailRow label={t('detail.rate')} value={formatRate(rate, currency)} />
        ) : null}
        <DetailRow label={t('fields.date')} value={formatLongDate(expense.date)} />
        <DetailRow label={t('fields.category')} value={t(`categories.${category}`)} />
        <DetailRow label={t('detail.employer')} value={expense.employerName} />
        {note ? <DetailRow label={t('detail.note')} value={note} /> : null}
        {!receipt && <DetailRow label={t('receipt.title')} value={t('detail.noReceipt')} />}
      </RowGroup>
      {receipt && (
        <>
          <SectionHeader title={t('receipt.title')} />
          <ReceiptPreview receipt={receipt} style={{ height: 220, borderRadius: radii.card }} />
        </>
      )}
    </>
  );
}
