import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Policy } from '@/api/generated';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Typography } from '@/components/ui/Typography';
import { formatShortDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

const FIGURE_COLORS = { color: 'onBrand', labelColor: 'onBrandSecondary' } as const;

export function PolicyCard({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const status = policy.lapsesOn ? 'overdue' : policy.status;
  return (
    <FeatureCard gap="xl">
      <Row>
        <Icon name="shield-checkmark" size={36} color="brandAccent" />
        <Stack fill gap="none">
          <Typography role="heading" variant="name" color="onBrand">
            {policy.plan.name}
          </Typography>
          <Typography variant="caption" color="onBrandSecondary">
            {t('insured', { count: policy.dependents.length })}
          </Typography>
        </Stack>
        <StatusChip
          label={t(`statuses.${status}`)}
          tone={status === 'active' ? 'success' : 'warning'}
        />
      </Row>
      <Row wrap gap="xl" justify="space-between">
        {policy.endDate ? (
          <Figure
            {...FIGURE_COLORS}
            label={t('policy.lastDay')}
            value={formatShortDate(policy.endDate)}
          />
        ) : (
          <>
            <Figure
              {...FIGURE_COLORS}
              label={t(policy.lapsesOn ? 'policy.amountDue' : 'policy.nextCharge')}
              value={formatCents(policy.nextPremiumCents)}
            />
            <Figure
              {...FIGURE_COLORS}
              label={t(policy.lapsesOn ? 'policy.lapsesOn' : 'policy.renewsOn')}
              value={formatShortDate(policy.lapsesOn ?? policy.renewsOn)}
            />
          </>
        )}
      </Row>
    </FeatureCard>
  );
}
