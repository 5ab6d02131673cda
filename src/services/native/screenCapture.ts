import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureService } from '@/services/screenCapture';

const MAX_BLUR_INTENSITY = 1;
const ANDROID_13_API_LEVEL = 33;
// Capture stays blocked until each key is released, so hiding a card does not release this one.
const APP_SWITCHER_KEY = 'appSwitcher';

/**
 * From Android 13, plugins/withoutRecentsScreenshot.ts blanks the preview. Earlier versions blank
 * it only for a window that also blocks screenshots.
 */
function requiresCaptureBlock(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL;
}

export const nativeScreenCaptureService: ScreenCaptureService = {
  preventCapture: ScreenCapture.preventScreenCaptureAsync,
  allowCapture: ScreenCapture.allowScreenCaptureAsync,

  async hideInAppSwitcher() {
    if (Platform.OS === 'ios') {
      await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    } else if (requiresCaptureBlock()) {
      await ScreenCapture.preventScreenCaptureAsync(APP_SWITCHER_KEY);
    }
  },

  async showInAppSwitcher() {
    if (Platform.OS === 'ios') {
      await ScreenCapture.disableAppSwitcherProtectionAsync();
    } else if (requiresCaptureBlock()) {
      await ScreenCapture.allowScreenCaptureAsync(APP_SWITCHER_KEY);
    }
  },
};
