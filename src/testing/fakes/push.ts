import type { PushPermission, PushService } from '@/services/push';

export const PUSH_TOKEN = 'ExponentPushToken[test]';

export function createFakePushService(initialPermission: PushPermission = 'denied'): PushService {
  let permission = initialPermission;
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission = 'granted')),
    openSystemSettings: jest.fn(async () => {}),
    getToken: jest.fn(async () => PUSH_TOKEN),
    unregisterDevice: jest.fn(async () => {}),
    subscribeToMessages: jest.fn(() => () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
  };
}
