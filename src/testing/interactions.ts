import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until a control with `role` and `name` is enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, value: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, value));
}

export async function selectOption(
  fieldLabel: string,
  optionLabel: string | RegExp,
): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}(:|$)`));
  await pressControl('radio', optionLabel);
}

/** `date` is in the format YYYY-MM-DD. */
export async function pickDate(fieldLabel: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}(:|$)`));
  await fillField('Date picker', date);
}
