export type ScreenCaptureService = object;
