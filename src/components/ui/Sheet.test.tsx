import { act, render, screen } from '@testing-library/react-native';
import { AppState, Keyboard, Text } from 'react-native';

import { Sheet } from './Sheet';

function renderSheet() {
  AppState.currentState = 'active';
  render(
    <Sheet isVisible title="Withdraw" onClose={jest.fn()}>
      <Text>$100.00</Text>
    </Sheet>,
  );
}

it('dismisses the keyboard of the screen below', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('hides its content in the app switcher', () => {
  renderSheet();

  AppState.currentState = 'inactive';
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1]('inactive'));

  expect(screen.getByText('$100.00')).not.toBeVisible();
});
