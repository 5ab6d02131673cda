import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const PATH = '/notifications/preferences';
const PAY_PREFERENCE = { category: 'pay', isPushEnabled: true, isEmailEnabled: true };

function renderPreferences() {
  mockEndpoint('get', PATH, [PAY_PREFERENCE, { ...PAY_PREFERENCE, category: 'security' }]);
  return renderApp({ link: 'settings/notifications' });
}

it.each([
  ['Push', 'isPushEnabled'],
  ['Email', 'isEmailEnabled'],
])('saves only the changed %s preference', async (channel, field) => {
  const requests = mockEndpoint('post', PATH, { ...PAY_PREFERENCE, [field]: false });
  await renderPreferences();
  await pressControl('radio', channel);

  await pressControl('switch', 'Pay');

  await waitFor(() => expect(requests[0]?.body).toEqual({ category: 'pay', [field]: false }));
});

it('restores the switch and shows the reason when saving fails', async () => {
  mockRefusal('post', PATH, { reason: 'That didn’t work.' });
  await renderPreferences();

  await pressControl('switch', 'Pay');

  expect(await screen.findByText('That didn’t work.')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Pay', checked: true })).toBeOnTheScreen();
});

it('disables the switch of security email', async () => {
  await renderPreferences();

  await pressControl('radio', 'Email');

  expect(await screen.findByRole('switch', { name: 'Security' })).toBeDisabled();
});

it('disables the switches while offline', async () => {
  await renderPreferences();
  await screen.findByRole('switch', { name: 'Pay' });

  setOnline(false);

  expect(screen.getByRole('switch', { name: 'Pay' })).toBeDisabled();
});

it('offers the system settings when permission is denied', async () => {
  const { push } = await renderPreferences();

  await pressButton('Open phone settings');

  expect(push.openSystemSettings).toHaveBeenCalled();
});
