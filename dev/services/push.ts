import { randomUUID } from 'expo-crypto';

import type { PushPermission, PushService } from '@/services/push';

let permission: PushPermission = 'undetermined';

/** Grants permission when asked and has a made-up token. It receives no push. */
export const browserPushService: PushService = {
  getPermission: async () => permission,
  requestPermission: async () => (permission = 'granted'),
  openSystemSettings: async () => {},
  getToken: async () => `ExponentPushToken[${randomUUID()}]`,
  unregisterDevice: async () => {},
  subscribeToMessages: () => () => {},
  subscribeToTaps: () => () => {},
};
