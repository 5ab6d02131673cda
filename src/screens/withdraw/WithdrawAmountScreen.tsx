import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useHome } from '@/api/activity.api';
import { combineQueries } from '@/api/combineQueries';
import type { Destination } from '@/api/generated';
import { usePayoutTerms } from '@/api/withdrawals.api';
import { CurrencyField } from '@/components/forms/CurrencyField';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { LinkButton } from '@/components/ui/LinkButton';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Row } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup } from '@/components/ui/Surface';
import { AmountInput } from '@/components/withdrawals/AmountInput';
import { DestinationRow } from '@/components/withdrawals/DestinationRow';
import { DestinationSheet } from '@/components/withdrawals/DestinationSheet';
import { TRANSITION_MS } from '@/theme/metrics';
import { formatCents, formatRoundCents, toDollarInput } from '@/utils/money';

import { validateWithdrawalAmount } from './validateWithdrawalAmount';

const PRESET_CENTS = [10_000, 50_000, 100_000];

export function WithdrawAmountScreen({
  route,
}: StaticScreenProps<{ destination: Destination }>): ReactNode {
  const { t } = useTranslation(['withdrawals', 'common']);
  const navigation = useNavigation();
  const { destination } = route.params;
  const query = combineQueries(useHome(), usePayoutTerms());
  const [amountText, setAmountText] = useState('');
  const [destinationFilter, setDestinationFilter] = useState<{ currency?: string }>();

  if (!query.data) {
    return (
      <ScrollScreen header={t('title')}>
        <QueryStatus query={query} />
      </ScrollScreen>
    );
  }

  const [{ wallet }, { minimumCents, methods }] = query.data;
  const { availableCents } = wallet;
  const { amountMinor: amountCents, error } = validateWithdrawalAmount(amountText, {
    minimumCents,
    availableCents,
  });

  function showDestinationsInCurrency(currency: string): void {
    if (currency !== destination.currency) {
      // iOS does not present a sheet while the currency sheet is being dismissed.
      setTimeout(() => setDestinationFilter({ currency }), TRANSITION_MS);
    }
  }

  function showReview(): void {
    if (amountCents !== undefined) {
      Keyboard.dismiss();
      navigation.navigate('WithdrawReview', { destination, amountCents, availableCents });
    }
  }

  return (
    <ScrollScreen
      header={t('title')}
      footer={
        <SubmitButton
          label={t('common:continue')}
          isDisabled={amountCents === undefined}
          onPress={showReview}
        />
      }
    >
      <RowGroup>
        <DestinationRow
          destination={destination}
          trailing={
            <LinkButton label={t('amount.change')} onPress={() => setDestinationFilter({})} />
          }
        />
      </RowGroup>
      <AmountInput
        value={amountText}
        onChange={setAmountText}
        hint={t('amount.available', { amount: formatCents(availableCents) })}
        error={amountText ? error : undefined}
      />
      <Row wrap gap="sm" justify="center">
        {PRESET_CENTS.filter((cents) => cents < availableCents).map((cents) => (
          <ChoiceChip
            key={cents}
            label={formatRoundCents(cents)}
            isSelected={cents === amountCents}
            onPress={() => setAmountText(String(cents / 100))}
          />
        ))}
        <ChoiceChip
          label={t('amount.all')}
          isSelected={availableCents === amountCents}
          onPress={() => setAmountText(toDollarInput(availableCents))}
        />
      </Row>
      <CurrencyField
        label={t('amount.receiveIn')}
        codes={methods.flatMap((method) => method.currencies)}
        value={destination.currency}
        onChange={showDestinationsInCurrency}
      />
      {destinationFilter && (
        <DestinationSheet
          currency={destinationFilter.currency}
          amountCents={amountCents ?? availableCents}
          onSelect={(selected) => navigation.navigate('WithdrawAmount', { destination: selected })}
          onAdd={() =>
            navigation.navigate('DestinationForm', { ...destinationFilter, isForWithdrawal: true })
          }
          onClose={() => setDestinationFilter(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
