import type { ScreenCaptureService } from '@/services/screenCapture';

export const browserScreenCaptureService: ScreenCaptureService = {};
