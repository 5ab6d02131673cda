import type { ScreenCaptureService } from '@/services/screenCapture';

export function createFakeScreenCaptureService(): ScreenCaptureService {
  return {
    preventCapture: jest.fn().mockResolvedValue(undefined),
    allowCapture: jest.fn().mockResolvedValue(undefined),
    hideInAppSwitcher: jest.fn().mockResolvedValue(undefined),
    showInAppSwitcher: jest.fn().mockResolvedValue(undefined),
  };
}
