export interface ScreenCaptureService {
  /** Blocks screenshots and recordings of the whole app until `allowCapture` is called. */
  preventCapture: () => Promise<void>;
  allowCapture: () => Promise<void>;
  /** Makes the app's preview unreadable until `showInAppSwitcher` is called. */
  hideInAppSwitcher: () => Promise<void>;
  showInAppSwitcher: () => Promise<void>;
}
