import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Policy } from '@/api/generated';
import { useCancelPolicy, usePayOverduePremium, useResumePolicy } from '@/api/insurance.api';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { formatLongDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

export function CancelPolicyButton({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const cancelPolicy = useCancelPolicy(policy.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const date = formatLongDate(policy.paidThrough);
  return (
    <>
      <LinkButton color="danger" label={t('cancel.open')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('cancel.title')}
        message={t(policy.lapsesOn ? 'cancel.overdueMessage' : 'cancel.message', { date })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        mutation={cancelPolicy}
        onConfirm={cancelPolicy.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ResumePolicyButton({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const { mutate, isPending, error } = useResumePolicy(policy.id);
  return (
    <SubmitButton label={t('cancel.undo')} error={error} isLoading={isPending} onPress={mutate} />
  );
}

export function PayOverdueButton({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation('insurance');
  const { mutate, isPending, error } = usePayOverduePremium(policy.id);
  const label = t('pay', { amount: formatCents(policy.nextPremiumCents) });
  return <SubmitButton label={label} error={error} isLoading={isPending} onPress={mutate} />;
}
