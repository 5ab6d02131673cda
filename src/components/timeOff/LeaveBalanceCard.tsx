import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveBalance } from '@/api/generated';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { getRemainingDays } from '@/screens/timeOff/timeOffRules';
import { formatDecimal } from '@/utils/money';

import { FigureStrip } from './FigureStrip';
import { ProgressRing } from './ProgressRing';
import { formatDays } from './timeOffAppearance';

/** The ring shows the days left of a capped leave type, and the days booked of any other. */
export function LeaveBalanceCard({ balance }: { balance: LeaveBalance }): ReactNode {
  const { t } = useTranslation('timeOff');
  const { year, entitledDays, usedDays, pendingDays } = balance;
  const isCapped = entitledDays !== null;
  const approvedDays = usedDays - pendingDays;
  const count = isCapped ? getRemainingDays(balance) : usedDays;
  const caption = t(isCapped ? 'balance.left' : 'balance.booked', { count, year });
  const filledDays = isCapped ? count : approvedDays;
  const totalDays = Math.max(entitledDays ?? 0, usedDays) || 1;

  return (
    <Surface gap="lg">
      <ProgressRing
        label={`${formatDecimal(count)} ${caption}`}
        arcs={[
          { color: 'highlight', fraction: pendingDays && (filledDays + pendingDays) / totalDays },
          { color: 'progressFill', fraction: filledDays / totalDays },
        ]}
      >
        <Typography variant="amountLarge" align="center">
          {formatDecimal(count)}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Typography>
      </ProgressRing>
      <FigureStrip
        figures={[
          {
            label: t('balance.allowance'),
            value: isCapped ? formatDays(entitledDays) : t('balance.noLimit'),
          },
          { label: t('balance.used'), value: formatDays(approvedDays) },
          { label: t('balance.pending'), value: formatDays(pendingDays) },
        ]}
      />
    </Surface>
  );
}
