import { TextInput } from 'react-native';

import type { DatePickerService } from '@/services/datePicker';

export const fakeDatePickerService: DatePickerService = {
  Dialog: ({ onSelect }) => <TextInput aria-label="Date picker" onChangeText={onSelect} />,
};
