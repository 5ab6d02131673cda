import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareDownload } from '@/api/downloads.api';
import type { Withdrawal } from '@/api/generated';
import { SubmitButton } from '@/components/ui/SubmitButton';

export function ShareReceiptButton({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation('activity');
  const share = useShareDownload();
  const source = {
    path: `/withdrawals/${withdrawal.id}/receipt`,
    fileName: `${withdrawal.reference}.pdf`,
  };
  return (
    <SubmitButton
      variant="secondary"
      icon="share-outline"
      label={t('detail.shareReceipt')}
      isLoading={share.isPending}
      error={share.error}
      onPress={() => share.mutate(source)}
    />
  );
}
