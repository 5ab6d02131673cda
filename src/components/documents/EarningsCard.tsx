import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthlyEarnings } from '@/api/generated';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatMonth } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { EarningsChart } from './EarningsChart';
import { addMonths, buildChartBars } from './earningsMonths';

const EARNINGS_PARTS = [
  'salaryCents',
  'allowanceCents',
  'milestoneCents',
  'leaveCents',
  'adjustmentCents',
  'expenseCents',
] as const;

interface EarningsCardProps {
  earnings: readonly MonthlyEarnings[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function EarningsCard({ earnings, selectedMonth, onSelect }: EarningsCardProps): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const selectedEarnings = earnings.find(({ month }) => month === selectedMonth);
  const bars = buildChartBars(earnings, selectedMonth);
  const chartTotal = t('earnings.chartTotal', {
    amount: formatCents(bars.reduce((total, { paidCents }) => total + paidCents, 0)),
    month: formatMonth(bars.at(-1)?.month ?? selectedMonth),
  });
  return (
    <Surface>
      <Row gap="none">
        <Stack style={styles.arrow}>
          {earnings.some(({ month }) => month < selectedMonth) && (
            <IconButton
              variant="outlined"
              icon="chevron-back"
              label={t('earnings.previousMonth')}
              onPress={() => onSelect(addMonths(selectedMonth, -1))}
            />
          )}
        </Stack>
        <Stack fill accessible aria-live="polite" gap="none" align="center">
          <Typography variant="caption" color="textSecondary" align="center">
            {formatMonth(selectedMonth)}
          </Typography>
          <Typography variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatCents(selectedEarnings?.paidCents ?? 0)}
          </Typography>
        </Stack>
        <Stack style={styles.arrow}>
          {earnings.some(({ month }) => month > selectedMonth) && (
            <IconButton
              variant="outlined"
              icon="chevron-forward"
              label={t('earnings.nextMonth')}
              onPress={() => onSelect(addMonths(selectedMonth, 1))}
            />
          )}
        </Stack>
      </Row>
      <EarningsChart bars={bars} selectedMonth={selectedMonth} onSelect={onSelect} />
      <Typography variant="caption" color="textSecondary" align="center">
        {chartTotal}
      </Typography>
      {selectedEarnings?.paidCents ? <EarningsBreakdown earnings={selectedEarnings} /> : null}
    </Surface>
  );
}

function EarningsBreakdown({ earnings }: { earnings: MonthlyEarnings }): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.breakdown}>
      {EARNINGS_PARTS.filter((part) => earnings[part] !== 0).map((part) => (
        <Row key={part} accessible wrap gap="xs" justify="space-between">
          <Typography color="textSecondary">{t(`earnings.parts.${part}`)}</Typography>
          <Typography variant="bodyStrong">{formatCents(earnings[part])}</Typography>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  arrow: { width: sizes.touchTarget },
  breakdown: {
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
}));
