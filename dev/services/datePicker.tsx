import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerDialogProps, DatePickerService } from '@/services/datePicker';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

function BrowserDialog({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerDialogProps): ReactNode {
  const colors = useColors();
  const [validDate, setValidDate] = useState(initialDate);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Date picker"
        defaultValue={initialDate}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => setValidDate(target.validity.valid ? target.value : '')}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.input,
          background: colors.surface,
          font: '16px Inter_400Regular',
        }}
      />
      <Button label="Done" isDisabled={!validDate} onPress={() => onSelect(validDate)} />
    </Sheet>
  );
}

export const browserDatePickerService: DatePickerService = { Dialog: BrowserDialog };
