import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContracts } from '@/api/contracts.api';
import type { Contract } from '@/api/generated';
import type { QueryState } from '@/api/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { sizes } from '@/theme/metrics';

const FORM_SKELETON = (
  <>
    <SkeletonBlock height={2 * sizes.input} />
    <SkeletonBlock height={sizes.input} radius="input" />
    <SkeletonBlock height={sizes.input} radius="input" />
    <SkeletonBlock height={sizes.input} radius="input" />
  </>
);

/** The first is the default. */
export type SignedContracts = [Contract, ...Contract[]];

interface SignedContractGateProps {
  header: ReactNode;
  /** Further queries whose data the screen needs. */
  queries?: readonly QueryState[];
  skeleton?: ReactNode;
  children: (contracts: SignedContracts) => ReactNode;
}

/** Renders a screen that needs a signed contract, or the reason that there is none. */
export function SignedContractGate({
  header,
  queries = [],
  skeleton = FORM_SKELETON,
  children,
}: SignedContractGateProps): ReactNode {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const contractsQuery = useContracts();
  const emptyQuery = [contractsQuery, ...queries].find((query) => query.data === undefined);
  const [defaultContract, ...otherContracts] = (contractsQuery.data ?? [])
    .filter((contract) => contract.signedAt)
    .sort((left, right) => Number(right.status === 'active') - Number(left.status === 'active'));

  if (!emptyQuery && defaultContract) {
    return children([defaultContract, ...otherContracts]);
  }
  return (
    <ScrollScreen header={header}>
      {emptyQuery ? (
        <QueryStatus query={emptyQuery} skeleton={skeleton} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={t('contract.noneTitle')}
          message={t('contract.noneMessage')}
          action={{
            label: t('contract.noneAction'),
            onPress: () => navigation.navigate('Contracts'),
          }}
        />
      )}
    </ScrollScreen>
  );
}
