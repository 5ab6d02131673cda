export interface ScreenCaptureService {
  /** Blocks screenshots and recordings of the whole app until `allowCapture` is called. */
  preventCapture: () => Promise<void>;
  allowCapture: () => Promise<void>;
}
