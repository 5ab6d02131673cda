import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { mockEndpoint, mockOutage } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const TIMES = { createdAt: '2027-01-04T09:12:00Z', lastUsedAt: '2027-01-08T09:12:00Z' };
const CURRENT_DEVICE = { ...TIMES, id: 'device-1', deviceName: 'iPhone 17', isCurrent: true };
const OTHER_DEVICE = { ...TIMES, id: 'device-2', deviceName: 'Pixel 10', isCurrent: false };

function renderDevices(devices) {
  mockEndpoint('get', '/devices', devices);
  return renderApp({ link: 'settings/devices' });
}

it('offers no remote sign-out for the current device', async () => {
  await renderDevices([CURRENT_DEVICE]);

  expect(await screen.findByText('This phone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
});

it('removes a device from the list after signing it out', async () => {
  const requests = mockEndpoint('delete', '/devices/device-2', {});
  await renderDevices([CURRENT_DEVICE, OTHER_DEVICE]);
  await pressButton('Sign out Pixel 10');
  mockEndpoint('get', '/devices', [CURRENT_DEVICE]);

  await pressButton('Sign out this device');

  expect(await screen.findByText('Device signed out')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Pixel 10')).not.toBeOnTheScreen());
  expect(requests).toHaveLength(1);
});

it('signs out all other devices', async () => {
  mockEndpoint('delete', '/devices', {});
  await renderDevices([CURRENT_DEVICE, OTHER_DEVICE]);
  await pressButton('Sign out all other devices');

  await pressButton('Sign them out');

  expect(await screen.findByText('Other devices signed out')).toBeOnTheScreen();
});

it('shows a failed sign-out in the sheet', async () => {
  mockOutage('delete', '/devices/device-2');
  await renderDevices([CURRENT_DEVICE, OTHER_DEVICE]);
  await pressButton('Sign out Pixel 10');

  await pressButton('Sign out this device');

  expect(await screen.findByText("Couldn't reach the server")).toBeOnTheScreen();
});
