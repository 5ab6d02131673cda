import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '@/api/generated';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { formatDateParts, formatShortDate, toCalendarDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

export function MonthlySpend({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('cards');
  const { limitMonthlyCents, spentThisMonthCents, limitResetsOn } = card;
  const monthEnd = toCalendarDate(moment(limitResetsOn).subtract(1, 'day'));
  const hasLimit = limitMonthlyCents !== null;
  const isLimitReached = hasLimit && spentThisMonthCents >= limitMonthlyCents;

  return (
    <Surface gap="sm">
      <Stack gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Typography variant="caption" color="textSecondary">
            {t('spend.title', { month: formatDateParts(monthEnd, { month: 'long' }) })}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {hasLimit
              ? t('spend.resets', { date: formatShortDate(limitResetsOn) })
              : t('spend.noLimit')}
          </Typography>
        </Row>
        <Row wrap gap="xs" align="baseline">
          <Typography variant="amount">{formatCents(spentThisMonthCents)}</Typography>
          {hasLimit && (
            <Typography variant="caption" color="textSecondary">
              {t('spend.ofLimit', { amount: formatCents(limitMonthlyCents) })}
            </Typography>
          )}
        </Row>
      </Stack>
      {hasLimit && (
        <ProgressBar
          label={t('spend.progress')}
          progress={isLimitReached ? 1 : spentThisMonthCents / limitMonthlyCents}
          color={isLimitReached ? 'highlight' : 'progressFill'}
        />
      )}
      {isLimitReached && (
        <Typography variant="caption" color="warning">
          {t('spend.limitReached')}
        </Typography>
      )}
    </Surface>
  );
}
