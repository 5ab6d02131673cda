import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import type { AddressFieldFormat } from '@/api/generated';
import { useCountries } from '@/api/reference.api';
import { TextField } from '@/components/ui/TextField';
import type { FieldBinding } from '@/hooks/useForm';

import { CountryField } from './CountryField';

export function createEmptyAddress(
  country: string,
): Record<'line1' | 'line2' | 'city' | 'region' | 'postalCode' | 'country', string> {
  return { line1: '', line2: '', city: '', region: '', postalCode: '', country };
}

/** Checks the fields that every country has. The server checks region and postal code. */
export function createAddressSchema(): AnyObjectSchema {
  const requiredText = string().trim().required(translate('required'));
  return object({ country: requiredText, line1: requiredText, city: requiredText });
}

interface AddressFieldsProps {
  /** Path of the address in the form's values and in the request body. */
  path: string;
  bindField: (path: string) => FieldBinding;
}

/** The fields of a postal address, which follow the chosen country. */
export function AddressFields({ path, bindField }: AddressFieldsProps): ReactNode {
  const { t } = useTranslation();
  const countryField = bindField(`${path}.country`);
  const country = useCountries().data?.find(({ code }) => code === countryField.value);

  function getLabel({ label, isRequired }: AddressFieldFormat): string {
    return isRequired ? label : t('address.optional', { label });
  }

  return (
    <>
      <CountryField label={t('address.country')} {...countryField} />
      <TextField
        label={t('address.line1')}
        autoComplete="address-line1"
        maxLength={120}
        {...bindField(`${path}.line1`)}
      />
      <TextField
        label={t('address.line2')}
        autoComplete="address-line2"
        maxLength={120}
        {...bindField(`${path}.line2`)}
      />
      <TextField
        label={t('address.city')}
        textContentType="addressCity"
        maxLength={80}
        {...bindField(`${path}.city`)}
      />
      {country?.region && (
        <TextField
          label={getLabel(country.region)}
          textContentType="addressState"
          maxLength={80}
          {...bindField(`${path}.region`)}
        />
      )}
      {country?.postalCode && (
        <TextField
          label={getLabel(country.postalCode)}
          placeholder={country.postalCode.example}
          autoComplete="postal-code"
          autoCapitalize="characters"
          maxLength={20}
          {...bindField(`${path}.postalCode`)}
        />
      )}
    </>
  );
}
