import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { nativeDatePickerService } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildDialog(props = {}) {
  return (
    <nativeDatePickerService.Dialog
      title="Date"
      initialDate="2027-03-01"
      onSelect={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

it('selects the local calendar date when the dialog reports one', () => {
  const onSelect = jest.fn();
  render(buildDialog({ onSelect }));

  getDialogOptions().onValueChange({}, new Date(2027, 2, 28, 0, 1));

  expect(onSelect).toHaveBeenCalledWith('2027-03-28');
});

it('allows dates before 1970', () => {
  render(buildDialog());

  expect(getDialogOptions().minimumDate.getFullYear()).toBe(1900);
});

it('never passes a maximumDate before the minimumDate', () => {
  render(buildDialog({ minimumDate: '2027-03-01', maximumDate: '2027-02-01' }));

  expect(getDialogOptions().maximumDate).toEqual(getDialogOptions().minimumDate);
});

it('does not reopen the dialog on a re-render', () => {
  render(buildDialog());

  screen.rerender(buildDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog on unmount', () => {
  render(buildDialog());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
