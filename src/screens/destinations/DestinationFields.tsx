import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutMethod } from '@/api/generated';
import { AddressFields } from '@/components/forms/AddressFields';
import { CurrencyField } from '@/components/forms/CurrencyField';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';

import { type AccountFormat, type DestinationValues, getDetailNames } from './destinationValues';

const ACCOUNT_FORMATS: AccountFormat[] = ['iban', 'accountNumber'];
const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

interface DestinationFieldsProps {
  form: Form<DestinationValues>;
  method: PayoutMethod;
}

export function DestinationFields({ form, method }: DestinationFieldsProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  const { values, bindField } = form;
  const detailNames = getDetailNames(values);
  const networkOptions = method.networks
    .filter(({ currencies }) => !values.currency || currencies.includes(values.currency))
    .map(({ code, name }) => ({ value: code, label: name }));

  return (
    <>
      <CurrencyField
        label={t('form.currency')}
        codes={method.currencies}
        {...bindField('currency')}
      />
      {detailNames.includes('holderName') && (
        <TextField
          label={t('form.holderName')}
          autoComplete="name"
          autoCapitalize="words"
          {...bindField('details.holderName')}
        />
      )}
      {detailNames.includes('email') && (
        <TextField
          label={t('form.email', { provider: t(`types.${values.type}`) })}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...bindField('details.email')}
        />
      )}
      {values.type === 'bank' && (
        <SegmentedControl
          label={t('form.accountFormat')}
          options={ACCOUNT_FORMATS.map((value) => ({ value, label: t(`form.${value}`) }))}
          value={values.accountFormat}
          onChange={bindField('accountFormat').onChange}
        />
      )}
      {detailNames.includes('iban') && (
        <TextField label={t('form.iban')} {...CODE_INPUT_PROPS} {...bindField('details.iban')} />
      )}
      {detailNames.includes('accountNumber') && (
        <>
          <TextField
            label={t('form.accountNumber')}
            {...CODE_INPUT_PROPS}
            {...bindField('details.accountNumber')}
          />
          <TextField
            label={t('form.bankCode')}
            hint={t('form.bankCodeHint')}
            {...CODE_INPUT_PROPS}
            {...bindField('details.bankCode')}
          />
        </>
      )}
      {detailNames.includes('network') && (
        <>
          <SelectField
            label={t('form.network')}
            options={networkOptions}
            {...bindField('details.network')}
          />
          <TextField
            label={t('form.address')}
            {...CODE_INPUT_PROPS}
            autoCapitalize="none"
            {...bindField('details.address')}
          />
          <Notice tone="warning" message={t('form.cryptoWarning')} />
        </>
      )}
      <TextField label={t('form.label')} maxLength={60} {...bindField('label')} />
      {detailNames.includes('holderAddress') && (
        <>
          <SectionHeader title={t('form.holderAddress')} />
          <AddressFields path="details.holderAddress" bindField={bindField} />
        </>
      )}
    </>
  );
}
