import { type ReactNode, useState } from 'react';

import type { FieldBinding } from '@/hooks/useForm';
import { useServices } from '@/services';
import { formatLongDate, getToday } from '@/utils/dates';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** Dates are in the format YYYY-MM-DD, and `value` is empty until one is picked. */
interface DateFieldProps extends FieldProps, FieldBinding {
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  label,
  error,
  hint,
  isHighlighted,
}: DateFieldProps): ReactNode {
  const { datePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        error={error}
        hint={hint}
        isHighlighted={isHighlighted}
        icon="calendar-outline"
        text={value && formatLongDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <datePicker.Dialog
          title={label}
          initialDate={clampDate(value || getToday(), minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function clampDate(date: string, minimumDate = date, maximumDate = date): string {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}
