import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisableAutoWithdrawal } from '@/api/autoWithdrawal.api';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

export function DisableRuleButton(): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  const disableRule = useDisableAutoWithdrawal();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="secondary" label={t('disable.open')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('disable.title')}
        message={t('disable.message')}
        confirmLabel={t('disable.confirm')}
        cancelLabel={t('disable.keep')}
        mutation={disableRule}
        onConfirm={disableRule.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
