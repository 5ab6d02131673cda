import type { ReactNode } from 'react';

import { useCountries } from '@/api/reference.api';
import { QueryStatus } from '@/components/ui/QueryContent';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { sizes } from '@/theme/metrics';

export function CountryField(selectProps: Omit<SelectFieldProps, 'options'>): ReactNode {
  const countries = useCountries();
  if (!countries.data) {
    return (
      <QueryStatus
        query={countries}
        skeleton={<SkeletonBlock height={sizes.input} radius="input" />}
      />
    );
  }
  const options = countries.data.map(({ code, name }) => ({ value: code, label: name }));
  return <SelectField {...selectProps} options={options} />;
}
