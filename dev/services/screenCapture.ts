import type { ScreenCaptureService } from '@/services/screenCapture';

/** A browser cannot block screenshots. */
export const browserScreenCaptureService: ScreenCaptureService = {
  preventCapture: () => Promise.resolve(),
  allowCapture: () => Promise.resolve(),
  hideInAppSwitcher: () => Promise.resolve(),
  showInAppSwitcher: () => Promise.resolve(),
};
