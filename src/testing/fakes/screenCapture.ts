import type { ScreenCaptureService } from '@/services/screenCapture';

export function createFakeScreenCaptureService(): ScreenCaptureService {
  return {};
}
