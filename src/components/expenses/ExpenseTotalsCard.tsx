import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import type { ExpenseTotals } from '@/screens/expenses/expenseList';
import { useColors } from '@/theme/useColors';
import { formatShortDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

const MAX_LARGE_AMOUNT_LENGTH = 9;

export function ExpenseTotalsCard({
  submittedCents,
  approvedCents,
  expectedPayDate,
}: ExpenseTotals): ReactNode {
  const { t } = useTranslation('expenses');
  const colors = useColors();
  const approvedLabel = expectedPayDate
    ? t('list.comingOn', { date: formatShortDate(expectedPayDate) })
    : t('list.toBePaid');
  const submittedAmount = formatCents(submittedCents);
  const approvedAmount = formatCents(approvedCents);
  const amountLength = Math.max(submittedAmount.length, approvedAmount.length);
  const variant = amountLength > MAX_LARGE_AMOUNT_LENGTH ? 'name' : 'amount';
  return (
    <Surface>
      <Row align="stretch">
        <Figure fill label={t('list.inReview')} value={submittedAmount} variant={variant} />
        <View style={{ width: 1, backgroundColor: colors.border }} />
        <Figure
          fill
          label={approvedLabel}
          value={approvedAmount}
          variant={variant}
          color="success"
        />
      </Row>
    </Surface>
  );
}
