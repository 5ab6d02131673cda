import { Platform } from 'react-native';

import type { Services } from '@/services';

import { browserCrashReportService } from './crashReports';
import { browserDatePickerService } from './datePicker';
import { promptDeviceAuthenticationService } from './deviceAuthentication';
import { browserFileService } from './files';
import { testLoginService } from './googleSignIn';
import { browserPdfViewerService } from './pdfViewer';
import { browserPushService } from './push';
import { browserScreenCaptureService } from './screenCapture';
import { browserSecureStorageService } from './secureStorage';

const browserServices: Services = {
  crashReports: browserCrashReportService,
  datePicker: browserDatePickerService,
  deviceAuthentication: promptDeviceAuthenticationService,
  files: browserFileService,
  googleSignIn: testLoginService,
  pdfViewer: browserPdfViewerService,
  push: browserPushService,
  screenCapture: browserScreenCaptureService,
  secureStorage: browserSecureStorageService,
};

export async function loadDevServices(): Promise<Services> {
  if (Platform.OS !== 'web') {
    // Imported on demand, because a browser cannot load the native modules.
    return (await import('./phone')).phoneServices;
  }
  return browserServices;
}
