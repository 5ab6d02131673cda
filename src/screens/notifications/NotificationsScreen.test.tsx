import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakes';
import { createFakePushService } from '@/testing/fakes/push';
import { buildNotification } from '@/testing/fixtures/notifications';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

let markReadRequests;

beforeEach(() => {
  markReadRequests = mockEndpoint('post', '/notifications/notification-1/read', {});
});

function renderList(results, permission) {
  const unreadCount = results.filter(({ readAt }) => readAt === null).length;
  mockEndpoint('get', '/notifications', { results, next: null });
  mockEndpoint('get', '/notifications/unread-count', { unreadCount });
  const services = { ...createFakeServices(), push: createFakePushService(permission) };
  return renderApp({ link: 'notifications', services });
}

it.each([
  [0, 'Notifications'],
  [3, 'Notifications, 3 unread'],
  [100, 'Notifications, 99+ unread'],
])('opens from the bell with an unreadCount of %i', async (unreadCount, bellLabel) => {
  mockEndpoint('get', '/notifications', { results: [], next: null });
  mockEndpoint('get', '/notifications/unread-count', { unreadCount });
  await renderApp();

  await pressButton(bellLabel);

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

it('labels only unread notifications as unread', async () => {
  await renderList([
    buildNotification(),
    buildNotification({ id: 'notification-2', readAt: '2027-01-08T10:00:00Z' }),
  ]);

  expect(await screen.findAllByRole('button', { name: /^Unread/ })).toHaveLength(1);
});

it('opens the linked screen', async () => {
  await renderList([buildNotification({ link: 'settings/help' })]);

  await pressButton(/You’ve been paid/);

  expect(await screen.findByRole('heading', { name: 'Help' })).toBeOnTheScreen();
});

it('asks for an update when the link is unknown', async () => {
  await renderList([buildNotification({ link: 'savings/1' })]);

  await pressButton(/You’ve been paid/);

  expect(await screen.findByText('Update Fernpay to open this.')).toBeOnTheScreen();
});

it('marks an opened notification as read', async () => {
  await renderList([buildNotification()]);

  await pressButton(/You’ve been paid/);

  await waitFor(() => expect(markReadRequests[0]?.body).toEqual({}));
});

it('marks all as read up to the newest notification shown', async () => {
  await renderList([buildNotification(), buildNotification({ id: 'notification-2' })]);

  await pressButton('Mark all as read');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  expect(markReadRequests[0].body).toEqual({ includeOlder: true });
});

it('registers for pushes once the prompt is accepted', async () => {
  const tokenRequests = mockEndpoint('put', '/session/push-token', {});
  await renderList([], 'undetermined');

  await pressButton('Turn on');

  await waitFor(() => expect(tokenRequests).toHaveLength(1));
});

it('hides a dismissed prompt without asking the system', async () => {
  const { push } = await renderList([], 'undetermined');

  await pressButton('Not now');

  expect(screen.queryByText('Know the moment you’re paid')).toBeNull();
  expect(push.requestPermission).not.toHaveBeenCalled();
});
