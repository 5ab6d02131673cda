import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AutoWithdrawalRule } from '@/api/generated';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { DestinationRow } from '@/components/withdrawals/DestinationRow';
import { formatCents } from '@/utils/money';

import { PremiumNotice } from './PremiumNotice';

interface RuleSummaryProps {
  rule: AutoWithdrawalRule;
  nextPremiumCents: number;
}

export function RuleSummary({ rule, nextPremiumCents }: RuleSummaryProps): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  const { destination, mode, percentage, fixedCents } = rule;
  const amountText = {
    all: t('rule.all'),
    percentage: t('rule.percentage', { percentage }),
    fixed: formatCents(fixedCents ?? 0),
  }[mode];
  return (
    <>
      <FeatureCard gap="xs">
        <Row wrap gap="sm" justify="space-between">
          <Typography color="onBrandSecondary">{t('rule.label')}</Typography>
          {destination?.verified ? (
            <StatusChip tone="success" label={t('rule.on')} />
          ) : (
            <StatusChip tone="warning" label={t('rule.paused')} />
          )}
        </Row>
        <Typography variant="amount" color="onBrand">
          {amountText}
        </Typography>
      </FeatureCard>
      {destination && (
        <RowGroup>
          <DestinationRow destination={destination} />
        </RowGroup>
      )}
      {!destination?.verified && (
        <Notice
          tone="warning"
          message={t(destination ? 'rule.destinationRefused' : 'rule.destinationDeleted')}
        />
      )}
      <PremiumNotice premiumCents={nextPremiumCents} />
    </>
  );
}
