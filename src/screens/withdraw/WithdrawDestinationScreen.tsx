import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '@/api/activity.api';
import { combineQueries } from '@/api/combineQueries';
import type { Destination } from '@/api/generated';
import { useUnconfirmedWithdrawal } from '@/api/withdrawalAttempts.api';
import { useDestinations } from '@/api/withdrawals.api';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { AutoWithdrawLink } from '@/components/withdrawals/AutoWithdrawLink';
import { DestinationComparison } from '@/components/withdrawals/DestinationComparison';
import { NoDestinations } from '@/components/withdrawals/NoDestinations';
import { useIsOnline } from '@/hooks/useIsOnline';

import { UnconfirmedWithdrawalScreen } from './UnconfirmedWithdrawalScreen';

/** The first step of Withdraw. A withdrawal with an unknown outcome must be resolved before it. */
export function WithdrawDestinationScreen(): ReactNode {
  const { t } = useTranslation(['withdrawals', 'common']);
  const isOnline = useIsOnline();
  const destinations = useDestinations();
  const unconfirmedWithdrawal = useUnconfirmedWithdrawal();

  if (unconfirmedWithdrawal.data) {
    return <UnconfirmedWithdrawalScreen attempt={unconfirmedWithdrawal.data} />;
  }
  return (
    <ScrollScreen header={t('title')} queries={[destinations]}>
      {isOnline ? (
        <QueryContent query={combineQueries(destinations, unconfirmedWithdrawal)}>
          {([destinationList]) => <DestinationChoice destinations={destinationList} />}
        </QueryContent>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common:offline.emptyTitle')}
          message={t('choose.offline')}
        />
      )}
    </ScrollScreen>
  );
}

function DestinationChoice({ destinations }: { destinations: Destination[] }): ReactNode {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();
  const availableCents = useHome().data?.wallet.availableCents ?? 0;

  function addDestination(): void {
    navigation.navigate('DestinationForm', { isForWithdrawal: true });
  }

  if (destinations.length === 0) {
    return <NoDestinations onAdd={addDestination} />;
  }
  return (
    <>
      <SectionHeader
        title={t('choose.heading')}
        action={{
          label: t('destinations.manage'),
          onPress: () => navigation.navigate('Destinations'),
        }}
      />
      <DestinationComparison
        destinations={destinations}
        amountCents={availableCents}
        onSelect={(destination) => navigation.navigate('WithdrawAmount', { destination })}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t('destinations.add')}
        onPress={addDestination}
      />
      <AutoWithdrawLink />
    </>
  );
}
