import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';

import { nativeDatePickerService } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('selects the local calendar date on Done', async () => {
  const onSelect = jest.fn();
  render(
    <nativeDatePickerService.Dialog
      title="Date"
      initialDate="2027-03-01"
      onSelect={onSelect}
      onCancel={jest.fn()}
    />,
  );
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2027, 2, 28, 23, 59),
  );

  await pressButton('Done');

  expect(onSelect).toHaveBeenCalledWith('2027-03-28');
});
