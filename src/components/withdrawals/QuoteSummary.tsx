import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination, Quote } from '@/api/generated';
import { DetailRow } from '@/components/ui/DetailRow';
import { Stack } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/metrics';
import { formatWeekdayDate } from '@/utils/dates';
import { formatAmount, formatCents, formatRate, USD } from '@/utils/money';

import { DestinationRow, VerificationChip } from './DestinationRow';

interface QuoteSummaryProps {
  quote: Quote;
  destination: Destination;
  availableCents: number;
}

export function QuoteSummary({ quote, destination, availableCents }: QuoteSummaryProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  const { sourceCents, feeCents, rate, targetAmount, targetCurrency, expectedOn } = quote;
  const isConverted = targetCurrency !== USD.code;
  return (
    <>
      <Stack accessible gap="none" align="center" style={{ paddingVertical: spacing.md }}>
        <Typography variant="caption" color="textSecondary">
          {t('review.youReceive')}
        </Typography>
        <Typography variant="amountLarge" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(targetAmount, targetCurrency)}
        </Typography>
        <Typography variant="caption" color="textSecondary" align="center">
          {t('review.expectedBy', { date: formatWeekdayDate(expectedOn) })}
        </Typography>
      </Stack>
      <RowGroup>
        <DestinationRow
          destination={destination}
          trailing={<VerificationChip destination={destination} />}
        />
      </RowGroup>
      <RowGroup>
        <DetailRow label={t('review.fromBalance')} value={formatCents(sourceCents)} />
        <DetailRow label={t('review.fee')} value={formatCents(-feeCents)} />
        {isConverted && (
          <DetailRow label={t('review.converted')} value={formatCents(sourceCents - feeCents)} />
        )}
        {isConverted && (
          <DetailRow label={t('review.rate')} value={formatRate(rate, targetCurrency)} />
        )}
        <DetailRow
          label={t('review.balanceAfterwards')}
          value={formatCents(availableCents - sourceCents)}
        />
      </RowGroup>
    </>
  );
}
