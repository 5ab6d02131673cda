import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import type { ExpenseTotals } from '@/screens/expenses/expenseList';
import type { ColorName } from '@/theme/colors';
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
  return (
    <Surface>
      <Row align="stretch">
        <Total label={t('list.inReview')} amountCents={submittedCents} color="text" />
        <View style={{ width: 1, backgroundColor: colors.border }} />
        <Total label={approvedLabel} amountCents={approvedCents} color="success" />
      </Row>
    </Surface>
  );
}

interface TotalProps {
  label: string;
  amountCents: number;
  color: ColorName;
}

function Total({ label, amountCents, color }: TotalProps): ReactNode {
  const amount = formatCents(amountCents);
  const variant = amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'name' : 'amount';
  return <Figure fill label={label} value={amount} variant={variant} color={color} />;
}
