import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Dependent, DependentDetailsRequest, Policy } from '@/api/generated';
import { useAddDependent, useRemoveDependent } from '@/api/insurance.api';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Surface';
import { showErrorToast, showToast } from '@/store/toast.store';
import { formatLongDate, formatShortDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { AddDependentButton } from './AddDependentButton';
import { CHILD_AGE_LIMIT } from './dependentRules';
import { DependentRow, PolicyholderRow } from './InsuredRows';

interface RowProps {
  policy: Policy;
  dependent: Dependent;
}

export function PolicyDependents({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const addDependent = useAddDependent(policy.id);
  const amount = formatCents(policy.newDependentCents);

  async function payForDependent(dependent: DependentDetailsRequest): Promise<void> {
    await addDependent.mutateAsync({ ...dependent, expectedChargeCents: policy.newDependentCents });
    showToast(t('dependents.added', { name: dependent.name }));
  }

  return (
    <>
      <RowGroup>
        <PolicyholderRow />
        {policy.dependents.map((dependent) => (
          <CoveredRow key={dependent.id} policy={policy} dependent={dependent} />
        ))}
        {policy.removedDependents.map((dependent) => (
          <RemovedRow key={dependent.id} policy={policy} dependent={dependent} />
        ))}
      </RowGroup>
      {policy.status === 'active' && !policy.lapsesOn && (
        <AddDependentButton
          dependents={policy.dependents}
          priceNote={t('dependents.proratedPrice', {
            amount,
            monthlyAmount: formatCents(policy.plan.dependentPremiumCents),
          })}
          submitLabel={t('dependents.payAndAdd', { amount })}
          onSubmit={payForDependent}
        />
      )}
    </>
  );
}

function CoveredRow({ policy, dependent }: RowProps): ReactNode {
  const { t } = useTranslation('insurance');
  const removeDependent = useRemoveDependent(policy.id, dependent.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = dependent;
  const ageNote = t('dependents.reachesAgeLimit', {
    age: CHILD_AGE_LIMIT,
    date: formatShortDate(policy.paidThrough),
  });
  return (
    <>
      <DependentRow
        dependent={dependent}
        note={dependent.isEligibleAtRenewal ? undefined : ageNote}
        onRemove={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('remove.title')}
        message={t('remove.message', { name, date: formatLongDate(policy.paidThrough) })}
        confirmLabel={t('remove.confirm')}
        mutation={removeDependent}
        onConfirm={removeDependent.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function RemovedRow({ policy, dependent }: RowProps): ReactNode {
  const { t } = useTranslation('insurance');
  const addDependent = useAddDependent(policy.id);
  const { name, relation, birthDate } = dependent;

  function restoreDependent(): void {
    addDependent.mutate(
      { name, relation, birthDate, expectedChargeCents: 0 },
      { onError: showErrorToast },
    );
  }

  const undoControl = addDependent.isPending ? (
    <ActivityIndicator />
  ) : (
    <LinkButton label={t('remove.undo')} onPress={restoreDependent} />
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('remove.coveredUntil', { date: formatShortDate(policy.paidThrough) })}
      trailing={policy.status === 'active' && undoControl}
    />
  );
}
