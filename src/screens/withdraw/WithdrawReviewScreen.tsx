import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '@/api/activity.api';
import { hasErrorCode } from '@/api/errors';
import type { Destination } from '@/api/generated';
import { type HeldQuote, useDestinations, useQuote } from '@/api/withdrawals.api';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { getDestinationName } from '@/components/withdrawals/payoutTerms';
import { QuoteCountdown } from '@/components/withdrawals/QuoteCountdown';
import { QuoteSummary } from '@/components/withdrawals/QuoteSummary';

import { getRemainingSeconds, useQuoteCountdown } from './useQuoteCountdown';
import { useWithdrawalSubmission } from './useWithdrawalSubmission';

const REQUOTE_CODES = ['quote_expired', 'destination_changed', 'invalid_quote'];

const SKELETON = (
  <Stack align="center">
    <SkeletonBlock width="55%" height={104} />
    <SkeletonBlock height={66} />
    <SkeletonBlock height={270} />
  </Stack>
);

type ReviewParams = { destination: Destination; amountCents: number; availableCents: number };

export function WithdrawReviewScreen({ route }: StaticScreenProps<ReviewParams>): ReactNode {
  const { t } = useTranslation('withdrawals');
  const { params } = route;
  const { amountCents } = params;
  // The parameters are a snapshot. The server quotes for the destination as it is now.
  const destination =
    useDestinations().data?.find(({ id }) => id === params.destination.id) ?? params.destination;
  const availableCents = useHome().data?.wallet.availableCents ?? params.availableCents;
  const quote = useQuote({
    amountCents,
    currency: destination.currency,
    destinationId: destination.id,
  });

  // An earlier quote is hidden while a new one loads, and after loading has failed.
  if (!quote.isSuccess || quote.fetchStatus !== 'idle') {
    return (
      <ScrollScreen header={t('review.title')}>
        <QueryStatus query={{ ...quote, data: undefined }} skeleton={SKELETON} />
      </ScrollScreen>
    );
  }
  return (
    <QuoteReview
      key={quote.data.idempotencyKey}
      destination={destination}
      availableCents={availableCents}
      quote={quote.data}
      onRequote={() => quote.refetch()}
    />
  );
}

interface QuoteReviewProps extends Omit<ReviewParams, 'amountCents'> {
  quote: HeldQuote;
  onRequote: () => void;
}

function QuoteReview({
  quote,
  destination,
  availableCents,
  onRequote,
}: QuoteReviewProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  const remainingSeconds = useQuoteCountdown(quote);
  const submission = useWithdrawalSubmission();
  const [isRequotePromptVisible, setIsRequotePromptVisible] = useState(false);

  function confirmWithdrawal(): void {
    const { idempotencyKey, quoteToken, sourceCents } = quote;
    if (!quoteToken || getRemainingSeconds(quote) === 0) {
      setIsRequotePromptVisible(true);
      return;
    }
    submission.mutate(
      { idempotencyKey, quoteToken, sourceCents, destinationName: getDestinationName(destination) },
      {
        onError: (error) =>
          setIsRequotePromptVisible(REQUOTE_CODES.some((code) => hasErrorCode(error, code))),
      },
    );
  }

  return (
    <ScrollScreen
      header={t('review.title')}
      footer={
        <SubmitButton
          icon="finger-print"
          label={t('review.confirm')}
          isLoading={submission.isPending || submission.isSuccess}
          error={submission.error}
          onPress={confirmWithdrawal}
        />
      }
    >
      <QuoteSummary quote={quote} destination={destination} availableCents={availableCents} />
      <QuoteCountdown
        remainingSeconds={remainingSeconds}
        totalSeconds={quote.expiresInSeconds}
        onRequote={onRequote}
      />
      <ConfirmationSheet
        isVisible={isRequotePromptVisible}
        title={t('review.expiredTitle')}
        message={t('review.expiredMessage')}
        confirmLabel={t('review.requote')}
        onConfirm={onRequote}
        onClose={() => setIsRequotePromptVisible(false)}
      />
    </ScrollScreen>
  );
}
