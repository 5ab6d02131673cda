import * as Notifications from 'expo-notifications';

import { nativePushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[a]' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PUSH_DATA = { notificationId: 'notification-1', link: 'cards', resources: ['cards'] };

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps %o to %s', async (status, expectedPermission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);

  expect(await nativePushService.getPermission()).toBe(expectedPermission);
});

it('returns the Expo push token', async () => {
  expect(await nativePushService.getToken()).toBe('ExponentPushToken[a]');
});

it('reports the tap that launched the app and clears it', () => {
  const listener = jest.fn();
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(buildResponse(PUSH_DATA));

  nativePushService.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('fills in the data of a push that has none', () => {
  const listener = jest.fn();
  nativePushService.subscribeToTaps(listener);
  const [emitTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
    .lastCall;

  emitTap(buildResponse(undefined));

  expect(listener).toHaveBeenCalledWith({ notificationId: '', link: '', resources: [] });
});

it('removes shown notifications when unregistering fails offline', async () => {
  jest
    .mocked(Notifications.unregisterForNotificationsAsync)
    .mockRejectedValue(new Error('Offline'));

  await nativePushService.unregisterDevice();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
