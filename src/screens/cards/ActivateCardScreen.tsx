import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivateCard } from '@/api/cards.api';
import { hasErrorCode } from '@/api/errors';
import { CardFormLayout } from '@/components/cards/CardFormLayout';
import {
  createFourDigitSchema,
  createPinSchema,
  FourDigitField,
  PinFields,
} from '@/components/cards/PinFields';
import { ResultScreen } from '@/components/ui/ResultScreen';
import { useForm } from '@/hooks/useForm';

export function ActivateCardScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { t } = useTranslation('cards');
  const activateCard = useActivateCard(route.params.cardId);
  const form = useForm({
    initialValues: { last4: '', pin: '', repeatedPin: '' },
    validationSchema: createPinSchema().shape({ last4: createFourDigitSchema() }),
    onSubmit: ({ last4, pin }) => activateCard.mutateAsync({ last4, pin }),
  });
  // The last4 field shows this error.
  const submitError = hasErrorCode(form.submitError, 'wrong_last4') ? undefined : form.submitError;

  if (activateCard.isSuccess) {
    return <ResultScreen title={t('activation.doneTitle')} message={t('activation.doneMessage')} />;
  }
  return (
    <CardFormLayout
      title={t('activation.title')}
      message={t('activation.message')}
      submitLabel={t('activation.submit')}
      form={{ ...form, submitError }}
    >
      <FourDigitField label={t('activation.last4')} {...form.bindField('last4')} />
      <PinFields bindField={form.bindField} />
    </CardFormLayout>
  );
}
