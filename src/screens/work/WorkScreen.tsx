import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContracts } from '@/api/contracts.api';
import { useEarnings } from '@/api/documents.api';
import type { Contract } from '@/api/generated';
import { useLatestPolicy } from '@/api/insurance.api';
import { useLeaveBalances, useTimeOffRequests } from '@/api/timeOff.api';
import { DocumentRows } from '@/components/documents/DocumentRows';
import { InsuranceTile } from '@/components/insurance/InsuranceTile';
import { TimeOffTile } from '@/components/timeOff/TimeOffTile';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { StatusChip } from '@/components/ui/StatusChip';
import { RowGroup } from '@/components/ui/Surface';
import { ContractCard } from '@/components/work/ContractCard';
import { ContractRow } from '@/components/work/ContractRow';
import { summarizeContracts } from '@/components/work/contractText';

export function WorkScreen(): ReactNode {
  const { t } = useTranslation(['work', 'common']);
  const navigation = useNavigation();
  const contracts = useContracts();
  const summaryQueries = [
    useLatestPolicy(),
    useLeaveBalances(),
    useTimeOffRequests(),
    useEarnings(),
  ];
  // The list is latest first, and the latest contract may not have begun.
  const activeContract = contracts.data?.findLast(({ status }) => status === 'active');
  const hasOffer = contracts.data?.some(({ status }) => status === 'pending_signature');
  return (
    <ScrollScreen
      header={<TabHeader title={t('common:tabs.Work')} />}
      queries={[contracts, ...summaryQueries]}
    >
      <QueryContent query={contracts} skeleton={<SkeletonBlock height={166} />}>
        {(data) => <CurrentContracts contracts={data} />}
      </QueryContent>
      <Columns gap="md">
        <TimeOffTile contractId={activeContract?.id} />
        <InsuranceTile />
      </Columns>
      <SectionHeader title={t('documents.title')} />
      <RowGroup>
        <ListRow
          hasChevron
          icon="document-text-outline"
          title={t('contracts.title')}
          subtitle={summarizeContracts(contracts.data ?? [])}
          trailing={hasOffer && <StatusChip tone="warning" label={t('contracts.signChip')} />}
          onPress={() => navigation.navigate('Contracts')}
        />
        <DocumentRows />
      </RowGroup>
    </ScrollScreen>
  );
}

function CurrentContracts({ contracts }: { contracts: Contract[] }): ReactNode {
  const { t } = useTranslation('work');
  const activeContracts = contracts.filter(({ status }) => status === 'active');
  const offers = contracts.filter(({ status }) => status === 'pending_signature');
  if (activeContracts.length > 0) {
    return activeContracts.map((contract) => (
      <ContractCard key={contract.id} contract={contract} />
    ));
  }
  if (offers.length > 0) {
    return (
      <RowGroup>
        {offers.map((offer) => (
          <ContractRow key={offer.id} contract={offer} />
        ))}
      </RowGroup>
    );
  }
  return (
    <EmptyState
      icon="briefcase-outline"
      title={t('contracts.noActiveTitle')}
      message={t('contracts.noActiveMessage')}
    />
  );
}
