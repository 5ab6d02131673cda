import { type ReactNode, useState } from 'react';

import type { FieldProps } from './FieldFrame';
import { type Option, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

export interface SelectFieldProps<Value extends string = string> extends FieldProps {
  options: readonly Option<Value>[];
  value: string;
  onChange: (value: Value) => void;
  /** Shows the value in place of its label, for a narrow field. */
  isCompact?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  isCompact,
  label,
  error,
  hint,
  isHighlighted,
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <PickerField
        label={label}
        error={error}
        hint={hint}
        isHighlighted={isHighlighted}
        text={isCompact ? value : selectedLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
