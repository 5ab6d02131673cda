import { type ReactNode, useState } from 'react';

import { ChoiceChip } from './ChoiceChip';
import { type Option, OptionSheet } from './OptionSheet';

interface FilterChipProps<Value extends string> {
  title: string;
  /** Label of the option that removes the filter. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChoiceChip
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | ''>
        isVisible={isOpen}
        title={title}
        options={[{ value: '', label: allLabel }, ...options]}
        value={value ?? ''}
        onSelect={(selectedValue) => onChange(selectedValue || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
