import { NotificationPreferencesScreen } from '@/screens/notifications/NotificationPreferencesScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

export const notificationsScreens = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  NotificationPreferences: {
    screen: NotificationPreferencesScreen,
    linking: 'settings/notifications',
  },
};
