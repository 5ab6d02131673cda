import { t } from 'i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import type {
  DestinationDetailsRequest,
  DestinationType,
  NewDestinationRequest,
} from '@/api/generated';
import { createAddressSchema } from '@/components/forms/AddressFields';

export type AccountFormat = 'iban' | 'accountNumber';
type DetailName = keyof DestinationDetailsRequest;

export interface DestinationValues extends NewDestinationRequest {
  accountFormat: AccountFormat;
}

const DETAIL_NAMES: Record<DestinationType, DetailName[]> = {
  bank: ['holderName', 'holderAddress'],
  wise: ['holderName', 'email'],
  paypal: ['email'],
  payoneer: ['email'],
  crypto: ['network', 'address'],
};

const ACCOUNT_DETAIL_NAMES: Record<AccountFormat, DetailName[]> = {
  iban: ['iban'],
  accountNumber: ['accountNumber', 'bankCode'],
};

export function getDetailNames({ type, accountFormat }: DestinationValues): DetailName[] {
  return [...DETAIL_NAMES[type], ...(type === 'bank' ? ACCOUNT_DETAIL_NAMES[accountFormat] : [])];
}

/** Checks that each field is filled in. The server checks formats and checksums. */
export function createDestinationSchema(values: DestinationValues): AnyObjectSchema {
  const requiredText = string().trim().required(t('required'));
  const detailSchemas = getDetailNames(values).map((name) => [
    name,
    name === 'holderAddress' ? createAddressSchema() : requiredText,
  ]);
  return object({ currency: requiredText, details: object(Object.fromEntries(detailSchemas)) });
}

/** Leaves out what was typed into fields that are no longer shown. */
export function toDestinationRequest(values: DestinationValues): NewDestinationRequest {
  const { type, label, currency } = values;
  const details = Object.fromEntries(
    getDetailNames(values).map((name) => [name, values.details[name]]),
  );
  return { type, label, currency, details };
}
