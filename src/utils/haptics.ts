import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playHaptic(tone: 'success' | 'danger'): void {
  void notificationAsync(
    tone === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}
