import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeDatePickerService } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(onSelect = jest.fn()) {
  render(
    <nativeDatePickerService.Dialog
      title="Date"
      initialDate="2027-03-01"
      onSelect={onSelect}
      onCancel={jest.fn()}
    />,
  );
  return screen.UNSAFE_getByType(DateTimePicker);
}

it('selects the local calendar date when the dialog reports one', () => {
  const onSelect = jest.fn();

  fireEvent(renderPicker(onSelect), 'valueChange', {}, new Date(2027, 2, 28, 0, 1));

  expect(onSelect).toHaveBeenCalledWith('2027-03-28');
});

it('allows dates before 1970', () => {
  expect(renderPicker().props.minimumDate.getFullYear()).toBe(1900);
});
