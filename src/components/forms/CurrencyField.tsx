import type { ReactNode } from 'react';

import { useCurrencies } from '@/api/reference.api';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';

interface CurrencyFieldProps extends Omit<SelectFieldProps, 'options'> {
  /** The codes to offer. The default is every ISO currency. */
  codes?: readonly string[];
}

export function CurrencyField({ codes, ...selectProps }: CurrencyFieldProps): ReactNode {
  const { data: currencies = [] } = useCurrencies();
  const options = currencies
    .filter((currency) => (codes ? codes.includes(currency.code) : !currency.isStablecoin))
    .map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
  return <SelectField {...selectProps} options={options} />;
}
