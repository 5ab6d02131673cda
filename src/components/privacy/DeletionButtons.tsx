import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionOverview } from '@/api/generated';
import { useCancelDeletion, useRequestDeletion } from '@/api/privacy.api';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/store/toast.store';

import { DeletionScope } from './DeletionScope';

/** Files a deletion request after a confirmation, or cancels the open one. */
export function DeletionButtons({ overview }: { overview: DeletionOverview }): ReactNode {
  const { t } = useTranslation('privacy');
  const requestDeletion = useRequestDeletion();
  const cancelDeletion = useCancelDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelRequest(): void {
    setIsConfirming(false);
    cancelDeletion.mutate(undefined, { onSuccess: () => showToast(t('progress.cancelled')) });
  }

  function fileRequest(): void {
    requestDeletion.mutate(undefined, { onSuccess: () => showToast(t('confirmation.done')) });
  }

  if (overview.deletionStatus === 'requested') {
    return (
      <SubmitButton
        label={t('progress.cancel')}
        isLoading={cancelDeletion.isPending}
        error={cancelDeletion.error}
        onPress={cancelRequest}
      />
    );
  }
  return (
    <>
      <SubmitButton
        variant="danger"
        label={t('deletion.title')}
        isDisabled={overview.blockers.length > 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('confirmation.title')}
        message={t('confirmation.message')}
        confirmLabel={t('confirmation.confirm')}
        cancelLabel={t('confirmation.keep')}
        mutation={requestDeletion}
        onConfirm={fileRequest}
        onClose={() => setIsConfirming(false)}
      >
        <DeletionScope />
      </ConfirmationSheet>
    </>
  );
}
