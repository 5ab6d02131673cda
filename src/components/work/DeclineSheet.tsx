import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useDeclineContract } from '@/api/contracts.api';
import type { Contract } from '@/api/generated';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { showToast } from '@/store/toast.store';

const MAX_NOTE_LENGTH = 500;

interface DeclineSheetProps {
  contract: Contract;
  isVisible: boolean;
  onClose: () => void;
}

export function DeclineSheet({ contract, ...sheetProps }: DeclineSheetProps): ReactNode {
  const { t } = useTranslation('work');
  const declineContract = useDeclineContract(contract.id);
  const form = useForm({
    initialValues: { note: '' },
    validationSchema: object({ note: string().trim().required(t('decline.noteRequired')) }),
    onSubmit: async (values) => {
      await declineContract.mutateAsync(values);
      showToast(t('decline.done'));
    },
  });
  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      title={t('decline.title')}
      message={t('decline.message', { employerName: contract.employerName })}
      confirmLabel={t('decline.confirm')}
      mutation={declineContract}
      onConfirm={form.submitForm}
    >
      <TextField
        {...form.bindField('note')}
        multiline
        label={t('decline.note')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmationSheet>
  );
}
