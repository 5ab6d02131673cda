import type { ComponentType } from 'react';

/** Every date is a calendar date in the format YYYY-MM-DD. */
export interface DatePickerDialogProps {
  title: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

export interface DatePickerService {
  /** Is open for as long as it is mounted. */
  Dialog: ComponentType<DatePickerDialogProps>;
}
