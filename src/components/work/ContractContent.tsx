import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contract } from '@/api/generated';
import type { QueryState } from '@/api/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';

const SKELETON = (
  <>
    <SkeletonBlock height={150} />
    <SkeletonBlock height={280} />
  </>
);

interface ContractContentProps {
  query: QueryState<Contract | null>;
  children: (contract: Contract) => ReactNode;
}

/** Renders the states of `useContract`, including a contract that does not exist. */
export function ContractContent({ query, children }: ContractContentProps): ReactNode {
  const { t } = useTranslation('work');
  // A link can name a contract that is newer than the cached list.
  const data = query.data === null && query.isFetching ? undefined : query.data;
  return (
    <QueryContent query={{ ...query, data }} skeleton={SKELETON}>
      {(contract) =>
        contract ? (
          children(contract)
        ) : (
          <EmptyState
            icon="document-text-outline"
            title={t('detail.missingTitle')}
            message={t('detail.missingMessage')}
          />
        )
      }
    </QueryContent>
  );
}
