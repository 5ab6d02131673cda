import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { RowGroup } from '@/components/ui/Surface';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Form } from '@/hooks/useForm';
import {
  getLastBookableDate,
  type LeaveContext,
  type TimeOffFormValues,
} from '@/screens/timeOff/timeOffRules';

interface LeaveDateFieldsProps {
  form: Form<TimeOffFormValues>;
  contract: LeaveContext['contract'];
}

/** Keeps the dates in order, and a half day on one date. */
export function LeaveDateFields({ form, contract }: LeaveDateFieldsProps): ReactNode {
  const { t } = useTranslation('timeOff');
  const { values } = form;
  const maximumDate = getLastBookableDate(contract);

  function setStartDate(startDate: string): void {
    const endDate = values.halfDay || values.endDate < startDate ? startDate : values.endDate;
    void form.setValues({ ...values, startDate, endDate });
  }

  function setEndDate(endDate: string): void {
    const startDate = values.startDate || endDate;
    const halfDay = values.halfDay && endDate === startDate;
    void form.setValues({ ...values, startDate, endDate, halfDay });
  }

  function setHalfDay(halfDay: boolean): void {
    const endDate = halfDay ? values.startDate : values.endDate;
    void form.setValues({ ...values, endDate, halfDay });
  }

  return (
    <>
      <DateField
        {...form.bindField('startDate')}
        label={t('firstDay')}
        minimumDate={contract.startDate}
        maximumDate={maximumDate}
        onChange={setStartDate}
      />
      <DateField
        {...form.bindField('endDate')}
        label={t('lastDay')}
        minimumDate={values.startDate || contract.startDate}
        maximumDate={maximumDate}
        onChange={setEndDate}
      />
      <RowGroup>
        <SwitchRow
          title={t('form.halfDay')}
          subtitle={t('form.halfDayHint')}
          value={values.halfDay}
          onChange={setHalfDay}
        />
      </RowGroup>
    </>
  );
}
