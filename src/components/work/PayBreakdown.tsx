import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Employment } from '@/api/generated';
import { Figure } from '@/components/ui/Figure';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { formatAmount } from '@/utils/money';

const MAX_LARGE_AMOUNT_LENGTH = 11;

/** The monthly total, with a bar and a legend of its parts. */
export function PayBreakdown({ employment }: { employment: Employment }): ReactNode {
  const { t } = useTranslation('work');
  const colors = useColors();
  const allowanceColors = [colors.highlight, colors.info, colors.neutral, colors.danger];
  const parts = [
    {
      id: 'salary',
      name: t('pay.baseSalary'),
      amount: employment.monthlySalary,
      color: colors.progressFill,
    },
    ...employment.allowances.map((allowance, index) => ({
      ...allowance,
      color: allowanceColors[index % allowanceColors.length],
    })),
  ];
  const total = formatAmount(employment.totalMonthly, employment.payCurrency);
  return (
    <Surface gap="lg">
      <Figure
        label={t('pay.total')}
        value={total}
        variant={total.length > MAX_LARGE_AMOUNT_LENGTH ? 'amount' : 'amountLarge'}
      />
      <View aria-hidden style={styles.bar}>
        {parts.map(({ id, amount, color }) => (
          <View
            key={id}
            style={[styles.segment, { flexGrow: Number(amount), backgroundColor: color }]}
          />
        ))}
      </View>
      <Stack>
        {parts.map(({ id, name, amount, color }) => {
          const text = formatAmount(amount, employment.payCurrency);
          return (
            <Row key={id} accessible role="group" aria-label={`${name}: ${text}`} gap="sm">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Row fill wrap gap="xs" justify="space-between">
                <Typography>{name}</Typography>
                <Typography variant="bodyStrong">{text}</Typography>
              </Row>
            </Row>
          );
        })}
      </Stack>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  segment: { minWidth: spacing.xs, height: spacing.lg },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
