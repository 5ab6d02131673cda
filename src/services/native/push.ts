import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { PushData, PushPermission, PushService } from '@/services/push';

// The server addresses each push to this channel.
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('notifications:androidChannelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getPushData(notification: Notifications.Notification): PushData {
  const data = notification.request.content.data as Partial<PushData> | undefined;
  // A push that the operator sends with Expo's own tool has none of these.
  return { notificationId: '', link: '', resources: [], ...data };
}

export const nativePushService: PushService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its permission prompt only once a channel exists.
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async getToken() {
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  async unregisterDevice() {
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  subscribeToMessages(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(getPushData(notification)),
    );
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(getPushData(response.notification));
      }
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
