import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Policy } from '@/api/generated';
import { useInsurancePlans } from '@/api/insurance.api';
import type { QueryState } from '@/api/queryState';
import { MAX_DEPENDENT_COUNT } from '@/components/insurance/dependentRules';
import { PlanCard } from '@/components/insurance/PlanCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { formatLongDate } from '@/utils/dates';

const SKELETON = [108, 158, 132].map((height) => <SkeletonBlock key={height} height={height} />);

export function PlanPicker({ policyQuery }: { policyQuery: QueryState<Policy | null> }): ReactNode {
  const { t } = useTranslation('insurance');
  const navigation = useNavigation();
  const plans = useInsurancePlans();
  const endedPolicy = policyQuery.data;
  const [planId, setPlanId] = useState(endedPolicy?.planId);
  const selectedPlan = plans.data?.find(({ id }) => id === planId);
  return (
    <ScrollScreen
      header={t('title')}
      queries={[plans, policyQuery]}
      footer={
        Boolean(plans.data?.length) && (
          <SubmitButton
            label={
              selectedPlan ? t('plans.continue', { name: selectedPlan.name }) : t('plans.choose')
            }
            isDisabled={!selectedPlan}
            onPress={() =>
              selectedPlan && navigation.navigate('InsuranceDependents', { plan: selectedPlan })
            }
          />
        )
      }
    >
      {endedPolicy && <EndedPolicyNotice policy={endedPolicy} />}
      <Typography color="textSecondary">
        {t('plans.introduction', { limit: MAX_DEPENDENT_COUNT })}
      </Typography>
      <QueryStatus query={plans} skeleton={SKELETON} />
      {plans.data?.length === 0 && (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
        />
      )}
      <Stack role="radiogroup" aria-label={t('plans.choose')}>
        {plans.data?.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isSelected={plan.id === planId}
            onSelect={() => setPlanId(plan.id)}
          />
        ))}
      </Stack>
    </ScrollScreen>
  );
}

function EndedPolicyNotice({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const cause = policy.status === 'lapsed' ? 'lapsed' : 'cancelled';
  return (
    <Notice
      tone={cause === 'lapsed' ? 'warning' : 'neutral'}
      title={t(`ended.${cause}`, { name: policy.plan.name })}
      message={t('ended.message', { date: formatLongDate(policy.paidThrough) })}
    />
  );
}
