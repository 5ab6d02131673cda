import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DependentDetailsRequest, DependentDetailsRequestRelation } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { getToday, toCalendarDate } from '@/utils/dates';

import { createDependentSchema, MAX_DEPENDENT_COUNT } from './dependentRules';

const MAX_AGE_YEARS = 120;
const MAX_NAME_LENGTH = 200;
const INITIAL_VALUES: DependentDetailsRequest = { name: '', relation: 'child', birthDate: '' };

interface AddDependentButtonProps {
  dependents: readonly DependentDetailsRequest[];
  priceNote: string;
  submitLabel: string;
  onSubmit: (dependent: DependentDetailsRequest) => unknown;
}

/** Opens the dependent form in a sheet. What was typed survives closing the sheet. */
export function AddDependentButton({
  dependents,
  priceNote,
  submitLabel,
  onSubmit,
}: AddDependentButtonProps): ReactNode {
  const { t } = useTranslation('insurance');
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validationSchema: createDependentSchema(dependents),
    onSubmit: async (values): Promise<void> => {
      await onSubmit({ ...values, name: values.name.trim() });
      setIsOpen(false);
      form.resetForm();
    },
  });

  if (dependents.length >= MAX_DEPENDENT_COUNT) {
    return <Notice message={t('dependents.limitReached', { limit: MAX_DEPENDENT_COUNT })} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('form.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('form.title')} onClose={() => setIsOpen(false)}>
        <SegmentedControl
          label={t('form.relation')}
          options={Object.values(DependentDetailsRequestRelation).map((value) => ({
            value,
            label: t(`relations.${value}`),
          }))}
          value={form.values.relation}
          onChange={form.bindField('relation').onChange}
        />
        <TextField
          {...form.bindField('name')}
          label={t('form.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
        />
        <DateField
          {...form.bindField('birthDate')}
          label={t('form.birthDate')}
          minimumDate={toCalendarDate(moment().subtract(MAX_AGE_YEARS, 'years'))}
          maximumDate={getToday()}
        />
        <Notice message={priceNote} />
        <SubmitButton
          label={submitLabel}
          error={form.submitError}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Sheet>
    </>
  );
}
