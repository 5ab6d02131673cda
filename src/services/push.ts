import type { Resource } from '@/api/resources';

/** "denied" means that only the phone's settings can change it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

/** The `data` that the server sends with each push. */
export interface PushData {
  notificationId: string;
  link: string;
  resources: Resource[];
}

type Subscribe = (listener: (data: PushData) => void) => () => void;

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Rejects while offline. */
  getToken: () => Promise<string>;
  /** Stops pushes to this phone and removes those that it shows. */
  unregisterDevice: () => Promise<void>;
  /** Reports each push that arrives while the app is in the foreground. */
  subscribeToMessages: Subscribe;
  /** Reports each tap once, starting with the one that launched the app. */
  subscribeToTaps: Subscribe;
}
