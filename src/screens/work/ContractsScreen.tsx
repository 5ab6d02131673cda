import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContracts } from '@/api/contracts.api';
import type { Contract } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowGroup } from '@/components/ui/Surface';
import { ContractRow } from '@/components/work/ContractRow';

const GROUPS = ['offers', 'current', 'past'] as const;

const GROUP_BY_STATUS: Record<Contract['status'], (typeof GROUPS)[number]> = {
  pending_signature: 'offers',
  active: 'current',
  ended: 'past',
  terminated: 'past',
};

export function ContractsScreen(): ReactNode {
  const { t } = useTranslation('work');
  const query = useContracts();
  return (
    <ScrollScreen header={t('contracts.title')} queries={[query]}>
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title={t('contracts.emptyTitle')}
          message={t('contracts.emptyMessage')}
        />
      )}
      {GROUPS.map((group) => {
        const contracts = query.data?.filter(({ status }) => GROUP_BY_STATUS[status] === group);
        return contracts?.length ? (
          <Fragment key={group}>
            <SectionHeader title={t(`contracts.groups.${group}`)} />
            <RowGroup>
              {contracts.map((contract) => (
                <ContractRow key={contract.id} contract={contract} />
              ))}
            </RowGroup>
          </Fragment>
        ) : null;
      })}
    </ScrollScreen>
  );
}
