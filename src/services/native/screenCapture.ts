import type { ScreenCaptureService } from '@/services/screenCapture';

export const nativeScreenCaptureService: ScreenCaptureService = {};
