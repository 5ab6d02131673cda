import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { ScreenCaptureService } from '@/services/screenCapture';

export const nativeScreenCaptureService: ScreenCaptureService = {
  preventCapture: preventScreenCaptureAsync,
  allowCapture: allowScreenCaptureAsync,
};
