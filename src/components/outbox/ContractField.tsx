import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contract } from '@/api/generated';
import { SelectField } from '@/components/ui/SelectField';
import type { FieldBinding } from '@/hooks/useForm';

/** Renders nothing unless there are two or more `contracts`. */
export function ContractField({
  contracts,
  ...binding
}: FieldBinding & { contracts: readonly Contract[] }): ReactNode {
  const { t } = useTranslation('expenses');
  if (contracts.length < 2) {
    return null;
  }
  const options = contracts.map(({ id, employerName, role, status }) => ({
    value: id,
    label: `${employerName} · ${role}`,
    description: status === 'active' ? undefined : t('contract.ended'),
  }));
  return <SelectField {...binding} label={t('contract.label')} options={options} />;
}
