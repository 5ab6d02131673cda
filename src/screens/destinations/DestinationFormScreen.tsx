import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '@/api/combineQueries';
import type { NewDestinationRequest, PayoutMethod } from '@/api/generated';
import { useCountries } from '@/api/reference.api';
import { useSession } from '@/api/session.api';
import { useCreateDestination, usePayoutTerms } from '@/api/withdrawals.api';
import { createEmptyAddress } from '@/components/forms/AddressFields';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowGroup } from '@/components/ui/Surface';
import { PayoutMethodRow } from '@/components/withdrawals/PayoutMethodRow';
import { showToast } from '@/store/toast.store';

import { DestinationEditor } from './DestinationEditor';

type DestinationFormParams = { currency?: string; isForWithdrawal?: boolean } | undefined;

/** Adds a destination: first its type, then its details. */
export function DestinationFormScreen({
  route,
}: StaticScreenProps<DestinationFormParams>): ReactNode {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();
  const { currency, isForWithdrawal } = route.params ?? {};
  const user = useSession().data?.user;
  const countries = useCountries();
  const homeCountry = countries.data?.find(({ code }) => code === user?.country);
  const terms = usePayoutTerms();
  const creation = useCreateDestination();
  const [method, setMethod] = useState<PayoutMethod>();

  async function saveDestination(request: NewDestinationRequest): Promise<void> {
    const destination = await creation.mutateAsync(request);
    showToast(t('destinations.added'));
    // The worker may have closed the form during the request.
    if (!navigation.isFocused()) {
      return;
    }
    // popTo replaces this screen if the amount step is not open yet.
    navigation.dispatch(
      isForWithdrawal ? StackActions.popTo('WithdrawAmount', { destination }) : StackActions.pop(),
    );
  }

  if (!method) {
    return (
      <ScrollScreen header={<StackHeader title={t('form.newTitle')} leading="close" />}>
        <SectionHeader title={t('form.chooseType')} />
        <QueryContent query={combineQueries(terms, countries)}>
          {([{ methods }]) => (
            <RowGroup>
              {methods
                .filter(({ currencies }) => !currency || currencies.includes(currency))
                .map((option) => (
                  <PayoutMethodRow
                    key={option.type}
                    hasChevron
                    method={option}
                    onPress={() => setMethod(option)}
                  />
                ))}
            </RowGroup>
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }

  const suggestedCurrency = currency ?? homeCountry?.currency;
  return (
    <DestinationEditor
      title={t('form.newTitle')}
      method={method}
      initialValues={{
        type: method.type,
        label: '',
        currency: method.currencies.find((code) => code === suggestedCurrency) ?? '',
        accountFormat: 'iban',
        details: {
          holderName: user?.fullName,
          holderAddress: createEmptyAddress(user?.country ?? ''),
        },
      }}
      onSave={saveDestination}
      onChangeMethod={() => setMethod(undefined)}
    />
  );
}
