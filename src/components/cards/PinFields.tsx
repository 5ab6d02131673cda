import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AnyObjectSchema, object, ref, string, type StringSchema } from 'yup';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { FieldBinding } from '@/hooks/useForm';

export function createFourDigitSchema(): StringSchema {
  const message = translate('cards:pin.fourDigits');
  // A number pad types the digits of the phone's own script, which the server accepts.
  return string()
    .required(message)
    .matches(/^\p{Nd}{4}$/u, message);
}

export function createPinSchema(): AnyObjectSchema {
  const message = translate('cards:pin.mismatch');
  return object({
    pin: createFourDigitSchema(),
    repeatedPin: string()
      .required(message)
      .oneOf([ref('pin')], message),
  });
}

export function FourDigitField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="numeric" autoComplete="off" maxLength={4} {...props} />;
}

export function PinFields({ bindField }: { bindField: (path: string) => FieldBinding }): ReactNode {
  const { t } = useTranslation('cards');
  return (
    <>
      <FourDigitField secureTextEntry label={t('pin.field')} {...bindField('pin')} />
      <FourDigitField
        secureTextEntry
        label={t('pin.repeatField')}
        hint={t('pin.hint')}
        {...bindField('repeatedPin')}
      />
    </>
  );
}
