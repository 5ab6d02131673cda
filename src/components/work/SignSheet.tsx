import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { Contract, ContractSignatureRequest } from '@/api/generated';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { useForm } from '@/hooks/useForm';

const MAX_NAME_LENGTH = 200;

interface SignSheetProps {
  contract: Contract;
  isVisible: boolean;
  onSign: (signature: ContractSignatureRequest) => Promise<unknown>;
  onClose: () => void;
}

export function SignSheet({ contract, onSign, ...sheetProps }: SignSheetProps): ReactNode {
  const { t } = useTranslation('work');
  const { employerName, fullName, revision } = contract;
  const form = useForm({
    initialValues: { signedName: '' },
    validationSchema: object({ signedName: string().trim().required(t('sign.nameRequired')) }),
    onSubmit: ({ signedName }) => onSign({ signedName, revision }),
  });
  return (
    <Sheet {...sheetProps} title={t('sign.sheetTitle')}>
      <Typography color="textSecondary">{t('sign.consent', { employerName })}</Typography>
      <TextField
        {...form.bindField('signedName')}
        label={t('sign.name')}
        hint={t('sign.nameHint', { fullName })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <SubmitButton
        icon="finger-print"
        label={t('sign.confirm')}
        error={form.submitError}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}
