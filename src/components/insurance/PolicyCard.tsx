import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Policy } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatShortDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

export function PolicyCard({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const styles = useStyles();
  const status = policy.lapsesOn ? 'overdue' : policy.status;
  return (
    <Stack gap="xl" style={styles.card}>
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
          <Figure label={t('policy.lastDay')} value={formatShortDate(policy.endDate)} />
        ) : (
          <>
            <Figure
              label={t(policy.lapsesOn ? 'policy.amountDue' : 'policy.nextCharge')}
              value={formatCents(policy.nextPremiumCents)}
            />
            <Figure
              label={t(policy.lapsesOn ? 'policy.lapsesOn' : 'policy.renewsOn')}
              value={formatShortDate(policy.lapsesOn ?? policy.renewsOn)}
            />
          </>
        )}
      </Row>
    </Stack>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack accessible role="group" aria-label={`${label}: ${value}`} gap="none">
      <Typography variant="caption" color="onBrandSecondary">
        {label}
      </Typography>
      <Typography variant="amount" color="onBrand">
        {value}
      </Typography>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.featureCard,
    backgroundColor: colors.brand,
  },
}));
