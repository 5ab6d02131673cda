import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeCardPin } from '@/api/cards.api';
import { CardFormLayout } from '@/components/cards/CardFormLayout';
import { createPinSchema, PinFields } from '@/components/cards/PinFields';
import { ResultScreen } from '@/components/ui/ResultScreen';
import { useForm } from '@/hooks/useForm';

export function ChangePinScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { t } = useTranslation('cards');
  const changePin = useChangeCardPin(route.params.cardId);
  const form = useForm({
    initialValues: { pin: '', repeatedPin: '' },
    validationSchema: createPinSchema(),
    onSubmit: ({ pin }) => changePin.mutateAsync({ pin }),
  });

  if (changePin.isSuccess) {
    return <ResultScreen title={t('pin.doneTitle')} message={t('pin.doneMessage')} />;
  }
  return (
    <CardFormLayout
      title={t('pin.title')}
      message={t('pin.message')}
      submitLabel={t('pin.submit')}
      form={form}
    >
      <PinFields bindField={form.bindField} />
    </CardFormLayout>
  );
}
