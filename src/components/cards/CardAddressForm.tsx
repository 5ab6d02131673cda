import type { ReactNode } from 'react';
import { object } from 'yup';

import type { AddressRequest } from '@/api/generated';
import { AddressFields, createAddressSchema } from '@/components/forms/AddressFields';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { useForm } from '@/hooks/useForm';

import { CardFormLayout, type CardFormTexts } from './CardFormLayout';

interface CardAddressFormProps extends CardFormTexts {
  initialAddress: AddressRequest;
  onSubmit: (values: { address: AddressRequest }) => Promise<unknown>;
}

export function CardAddressForm({
  initialAddress,
  onSubmit,
  ...texts
}: CardAddressFormProps): ReactNode {
  const form = useForm({
    initialValues: { address: initialAddress },
    validationSchema: object({ address: createAddressSchema() }),
    onSubmit,
  });
  return (
    <CardFormLayout {...texts} form={form}>
      <AddressFields path="address" bindField={form.bindField} />
      <DiscardPrompt hasUnsavedInput={form.dirty} />
    </CardFormLayout>
  );
}
