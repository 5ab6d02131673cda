import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakes';
import { createFakePushService, PUSH_TOKEN } from '@/testing/fakes/push';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint, mockOutage } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const PUSH_DATA = { notificationId: 'notification-1', link: 'settings/help', resources: [] };

let push;
let tokenRequests;
let markReadRequests;

beforeEach(() => {
  push = createFakePushService('granted');
  tokenRequests = mockEndpoint('put', '/session/push-token', {});
  markReadRequests = mockEndpoint('post', '/notifications/notification-1/read', {});
});

function renderWithPush(link) {
  return renderApp({ link, services: { ...createFakeServices(), push } });
}

function emitTap() {
  return act(async () => push.subscribeToTaps.mock.lastCall[0](PUSH_DATA));
}

it('registers the push token when permission is granted', async () => {
  await renderWithPush();

  await waitFor(() => expect(tokenRequests[0]?.body).toEqual({ token: PUSH_TOKEN }));
});

it('does not ask for permission or a token at startup', async () => {
  push = createFakePushService('undetermined');

  await renderWithPush('settings');

  expect(await screen.findByText('Push is off on this phone')).toBeOnTheScreen();
  expect(push.requestPermission).not.toHaveBeenCalled();
  expect(push.getToken).not.toHaveBeenCalled();
});

it('retries a failed registration on reconnect', async () => {
  push.getToken.mockRejectedValueOnce(new Error('Network request failed'));
  await renderWithPush();
  await waitFor(() => expect(push.getToken).toHaveBeenCalled());

  setOnline(false);
  setOnline(true);

  await waitFor(() => expect(tokenRequests).toHaveLength(1));
});

it('opens the linked screen on a tap', async () => {
  await renderWithPush();

  await emitTap();

  expect(await screen.findByRole('heading', { name: 'Help' })).toBeOnTheScreen();
});

it('opens the linked screen when a tap launched the app', async () => {
  push.subscribeToTaps.mockImplementationOnce((listener) => {
    listener(PUSH_DATA);
    return () => {};
  });

  await renderWithPush();

  expect(await screen.findByRole('heading', { name: 'Help' })).toBeOnTheScreen();
});

it('marks a tapped notification as read', async () => {
  await renderWithPush();

  await emitTap();

  await waitFor(() => expect(markReadRequests).toHaveLength(1));
});

it('updates the bell when a push arrives', async () => {
  await renderWithPush();
  await waitFor(() => expect(tokenRequests).toHaveLength(1));
  mockEndpoint('get', '/notifications/unread-count', { unreadCount: 1 });

  act(() => push.subscribeToMessages.mock.lastCall[0](PUSH_DATA));

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('unregisters the phone on a sign-out that does not reach the server', async () => {
  mockOutage('delete', '/session');
  await renderWithPush('settings');

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await waitFor(() => expect(push.unregisterDevice).toHaveBeenCalled());
});
