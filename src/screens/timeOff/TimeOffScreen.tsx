import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOff, TimeOffLeaveType } from '@/api/generated';
import { useLeaveBalances, useTimeOffRequests } from '@/api/timeOff.api';
import { ContractField } from '@/components/outbox/ContractField';
import { SignedContractGate, type SignedContracts } from '@/components/outbox/SignedContractGate';
import { LeaveBalanceCard } from '@/components/timeOff/LeaveBalanceCard';
import { LeaveTypeControl } from '@/components/timeOff/LeaveTypeControl';
import { TimeOffRow } from '@/components/timeOff/TimeOffRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SectionedList } from '@/components/ui/SectionedList';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useOutboxItems } from '@/store/outbox.store';
import type { TimeOffItem } from '@/store/outboxItem';
import { sizes } from '@/theme/metrics';

import { findCurrentBalance } from './timeOffRules';

const SKELETON = (
  <>
    <SkeletonBlock height={sizes.input} radius="input" />
    <SkeletonBlock height={280} />
    <SkeletonBlock height={200} />
  </>
);

export function TimeOffScreen({
  route,
}: StaticScreenProps<{ contractId?: string } | undefined>): ReactNode {
  const { t } = useTranslation('timeOff');
  const balancesQuery = useLeaveBalances();
  return (
    <SignedContractGate header={t('title')} queries={[balancesQuery]} skeleton={SKELETON}>
      {(contracts) => (
        <TimeOffOverview contracts={contracts} initialContractId={route.params?.contractId} />
      )}
    </SignedContractGate>
  );
}

interface TimeOffOverviewProps {
  contracts: SignedContracts;
  initialContractId: string | undefined;
}

function TimeOffOverview({ contracts, initialContractId }: TimeOffOverviewProps): ReactNode {
  const { t } = useTranslation('timeOff');
  const navigation = useNavigation();
  const balancesQuery = useLeaveBalances();
  const requestsQuery = useTimeOffRequests();
  const [leaveType, setLeaveType] = useState<TimeOffLeaveType>('annual');
  const [contractId, setContractId] = useState(initialContractId ?? contracts[0].id);

  const balance = findCurrentBalance(balancesQuery.data, { contractId, leaveType });
  const unsentItems = useOutboxItems().filter((item) => item.kind === 'timeOff');
  const requests = requestsQuery.data?.filter((request) => request.contractId === contractId) ?? [];

  return (
    <ScreenFrame
      header={t('title')}
      footer={
        <Button
          label={t('form.title')}
          onPress={() => navigation.navigate('TimeOffForm', { contractId, leaveType })}
        />
      }
    >
      <SectionedList<TimeOff | TimeOffItem>
        query={requestsQuery}
        relatedQueries={[balancesQuery]}
        sections={[
          { title: t('list.unsent'), items: unsentItems },
          { title: t('list.requests'), items: requests },
        ]}
        renderItem={(row) => <TimeOffRow row={row} />}
        header={
          <>
            <ContractField contracts={contracts} value={contractId} onChange={setContractId} />
            <LeaveTypeControl value={leaveType} onChange={setLeaveType} />
            {balance && <LeaveBalanceCard balance={balance} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="sunny-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
