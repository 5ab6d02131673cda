import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthlyEarnings } from '@/api/generated';
import { Icon, type IconName } from '@/components/ui/Icon';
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
  const selectedEarnings = earnings.find(({ month }) => month === selectedMonth);
  const bars = buildChartBars(earnings, selectedMonth);
  const totalCents = bars.reduce((total, { paidCents }) => total + paidCents, 0);
  return (
    <Surface>
      <Row gap="none">
        <MonthArrow
          icon="chevron-back"
          label={t('earnings.previousMonth')}
          isEnabled={earnings.some(({ month }) => month < selectedMonth)}
          onPress={() => onSelect(addMonths(selectedMonth, -1))}
        />
        <Stack fill accessible aria-live="polite" gap="none" align="center">
          <Typography variant="caption" color="textSecondary" align="center">
            {formatMonth(selectedMonth)}
          </Typography>
          <Typography variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatCents(selectedEarnings?.paidCents ?? 0)}
          </Typography>
        </Stack>
        <MonthArrow
          icon="chevron-forward"
          label={t('earnings.nextMonth')}
          isEnabled={earnings.some(({ month }) => month > selectedMonth)}
          onPress={() => onSelect(addMonths(selectedMonth, 1))}
        />
      </Row>
      <EarningsChart bars={bars} selectedMonth={selectedMonth} onSelect={onSelect} />
      <Typography variant="caption" color="textSecondary" align="center">
        {t('earnings.chartTotal', { amount: formatCents(totalCents) })}
      </Typography>
      {selectedEarnings?.paidCents ? <EarningsBreakdown earnings={selectedEarnings} /> : null}
    </Surface>
  );
}

interface MonthArrowProps {
  icon: IconName;
  label: string;
  isEnabled: boolean;
  onPress: () => void;
}

function MonthArrow({ isEnabled, ...buttonProps }: MonthArrowProps): ReactNode {
  const styles = useStyles();
  if (isEnabled) {
    return <IconButton {...buttonProps} color="link" />;
  }
  return (
    <Stack align="center" style={styles.disabledArrow}>
      <Icon name={buttonProps.icon} size={22} color="border" />
    </Stack>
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
  disabledArrow: { width: sizes.touchTarget },
  breakdown: {
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
}));
