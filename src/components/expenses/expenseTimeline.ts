import { t } from 'i18next';

import type { Expense } from '@/api/generated';
import type { TimelineEntry } from '@/components/ui/Timeline';
import { formatDateTime, formatWeekdayDate } from '@/utils/dates';

export function buildExpenseTimeline(expense: Expense): TimelineEntry[] {
  const submission: TimelineEntry = {
    title: t('expenses:timeline.sent', { employer: expense.employerName }),
    caption: formatDateTime(expense.submittedAt),
    state: 'done',
  };
  const caption = expense.reviewedAt ? formatDateTime(expense.reviewedAt) : undefined;
  const payment = buildPaymentEntry(expense);

  switch (expense.status) {
    case 'submitted':
      return [submission, { title: t('expenses:timeline.inReview'), state: 'current' }, payment];
    case 'draft':
    case 'rejected':
      return [submission, { title: t('expenses:timeline.rejected'), caption, state: 'failed' }];
    case 'approved':
    case 'reimbursed':
      return [
        submission,
        { title: t('expenses:timeline.approved'), caption, state: 'done' },
        payment,
      ];
  }
}

function buildPaymentEntry({ status, expectedPayDate, reimbursedAt }: Expense): TimelineEntry {
  if (reimbursedAt) {
    return {
      title: t('expenses:timeline.paid'),
      caption: formatDateTime(reimbursedAt),
      state: 'done',
    };
  }
  const title = t('expenses:timeline.payment');
  if (status !== 'approved') {
    return { title, caption: t('expenses:timeline.afterApproval'), state: 'upcoming' };
  }
  const caption = expectedPayDate
    ? t('expenses:timeline.expectedOn', { date: formatWeekdayDate(expectedPayDate) })
    : t('expenses:timeline.nextPayment');
  return { title, caption, state: 'current' };
}
