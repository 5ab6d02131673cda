import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Policy } from '@/api/generated';
import { useLatestPolicy } from '@/api/insurance.api';
import { BenefitList } from '@/components/insurance/BenefitList';
import {
  CancelPolicyButton,
  PayOverdueButton,
  ResumePolicyButton,
} from '@/components/insurance/PolicyActions';
import { PolicyCard } from '@/components/insurance/PolicyCard';
import { PolicyDependents } from '@/components/insurance/PolicyDependents';
import { Notice } from '@/components/ui/Notice';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { formatLongDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { PlanPicker } from './PlanPicker';

const SKELETON = (
  <>
    <SkeletonBlock height={158} radius="featureCard" />
    <SkeletonRows rowCount={3} />
  </>
);

/** Shows the policy in force or, without one, the plans. */
export function InsuranceScreen(): ReactNode {
  const { t } = useTranslation('insurance');
  const query = useLatestPolicy();
  const policy = query.data;
  if (policy === null || policy?.hasEnded) {
    return <PlanPicker policyQuery={query} />;
  }
  return (
    <ScrollScreen header={t('title')} queries={[query]} footer={policy && renderMainAction(policy)}>
      <QueryStatus query={query} skeleton={SKELETON} />
      {policy && <PolicyDetail policy={policy} />}
    </ScrollScreen>
  );
}

function renderMainAction(policy: Policy): ReactNode {
  if (policy.status === 'cancelled') {
    return <ResumePolicyButton policy={policy} />;
  }
  return policy.lapsesOn ? <PayOverdueButton policy={policy} /> : null;
}

function PolicyDetail({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const { lapsesOn, refundDueCents, renewsOn } = policy;
  return (
    <>
      <PolicyCard policy={policy} />
      {lapsesOn !== null && (
        <Notice
          tone="warning"
          title={t('policy.overdueTitle')}
          message={t('policy.overdueMessage', { date: formatLongDate(lapsesOn) })}
        />
      )}
      {refundDueCents > 0 && (
        <Notice
          tone="success"
          icon="arrow-undo-outline"
          message={t('refund', {
            amount: formatCents(refundDueCents),
            date: formatLongDate(renewsOn),
          })}
        />
      )}
      <SectionHeader title={t('dependents.title')} />
      <PolicyDependents policy={policy} />
      <SectionHeader title={t('policy.benefits')} />
      <Surface>
        <BenefitList plan={policy.plan} />
        <Typography variant="caption" color="textSecondary">
          {t('policy.since', { date: formatLongDate(policy.startDate) })}
        </Typography>
      </Surface>
      {policy.status === 'active' && <CancelPolicyButton policy={policy} />}
    </>
  );
}
