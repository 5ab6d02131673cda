import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { DependentDetailsRequest, PolicyOrderRequest, PolicyQuote } from '@/api/generated';
import { useBuyPolicy, useLatestPolicy, usePolicyQuote } from '@/api/insurance.api';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup, Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { formatLongDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

const SKELETON = [116, 150, 96].map((height) => <SkeletonBlock key={height} height={height} />);

export function InsuranceReviewScreen({
  route,
}: StaticScreenProps<Required<PolicyOrderRequest>>): ReactNode {
  const { t } = useTranslation('insurance');
  const navigation = useNavigation();
  const order = route.params;
  const query = usePolicyQuote(order);
  const isCovered = useLatestPolicy().data?.hasEnded === false;

  // Watching the policy also ends the flow when a purchase commits and its response is lost.
  useEffect(() => {
    if (isCovered) {
      navigation.dispatch(StackActions.popTo('Insurance'));
      navigation.navigate('InsuranceResult');
    }
  }, [isCovered, navigation]);

  return (
    <ScrollScreen
      header={t('review.title')}
      queries={[query]}
      footer={query.data && <PayButton order={order} quote={query.data} />}
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(quote) => <QuoteSummary quote={quote} dependents={order.dependents} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function PayButton({ order, quote }: { order: PolicyOrderRequest; quote: PolicyQuote }): ReactNode {
  const { t } = useTranslation('insurance');
  const buyPolicy = useBuyPolicy();
  const missingCents = quote.totalCents - quote.availableCents;
  return (
    <>
      {missingCents > 0 && (
        <Notice
          tone="warning"
          title={t('review.shortTitle', { amount: formatCents(missingCents) })}
          message={t('review.shortMessage')}
        />
      )}
      <SubmitButton
        label={t('pay', { amount: formatCents(quote.totalCents) })}
        error={buyPolicy.error}
        isDisabled={missingCents > 0}
        isLoading={buyPolicy.isPending}
        onPress={() => buyPolicy.mutate({ ...order, expectedTotalCents: quote.totalCents })}
      />
    </>
  );
}

function QuoteSummary({
  quote,
  dependents,
}: {
  quote: PolicyQuote;
  dependents: DependentDetailsRequest[];
}): ReactNode {
  const { t } = useTranslation('insurance');
  const { plan, refundCents } = quote;
  const total = formatCents(quote.totalCents);
  const date = formatLongDate(quote.renewsOn);
  return (
    <>
      <Surface gap="none" align="center">
        <Typography variant="caption" color="textSecondary">
          {t('review.today')}
        </Typography>
        <Typography variant="amountLarge">{total}</Typography>
        <Typography variant="caption" color="textSecondary" align="center">
          {t('review.balance', { amount: formatCents(quote.availableCents) })}
        </Typography>
      </Surface>
      <RowGroup>
        <DetailRow
          label={t('review.ownPremium', { name: plan.name })}
          value={formatCents(plan.premiumCents)}
        />
        {dependents.map(({ name }, index) => (
          <DetailRow key={index} label={name} value={formatCents(plan.dependentPremiumCents)} />
        ))}
        <DetailRow label={t('review.total')} value={total} valueColor="link" />
      </RowGroup>
      {refundCents > 0 && (
        <Notice
          tone="success"
          icon="arrow-undo-outline"
          message={t('refund', { amount: formatCents(refundCents), date })}
        />
      )}
      <Notice
        icon="repeat-outline"
        message={t('review.renewal', { amount: formatCents(quote.nextPremiumCents), date })}
      />
    </>
  );
}
