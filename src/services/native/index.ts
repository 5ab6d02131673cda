import type { Services } from '@/services';

import { nativeCrashReportService } from './crashReports';
import { nativeDatePickerService } from './datePicker';
import { nativeDeviceAuthenticationService } from './deviceAuthentication';
import { nativeFileService } from './files';
import { nativeGoogleSignInService } from './googleSignIn';
import { nativePdfViewerService } from './pdfViewer';
import { nativePushService } from './push';
import { nativeScreenCaptureService } from './screenCapture';
import { nativeSecureStorageService } from './secureStorage';

export const nativeServices: Services = {
  crashReports: nativeCrashReportService,
  datePicker: nativeDatePickerService,
  deviceAuthentication: nativeDeviceAuthenticationService,
  files: nativeFileService,
  googleSignIn: nativeGoogleSignInService,
  pdfViewer: nativePdfViewerService,
  push: nativePushService,
  screenCapture: nativeScreenCaptureService,
  secureStorage: nativeSecureStorageService,
};
