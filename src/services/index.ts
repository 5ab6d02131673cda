import { createContext, useContext } from 'react';

import type { CrashReportService } from './crashReports';
import type { DatePickerService } from './datePicker';
import type { DeviceAuthenticationService } from './deviceAuthentication';
import type { FileService } from './files';
import type { GoogleSignInService } from './googleSignIn';
import type { PdfViewerService } from './pdfViewer';
import type { PushService } from './push';
import type { ScreenCaptureService } from './screenCapture';
import type { SecureStorageService } from './secureStorage';

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  crashReports: CrashReportService;
  datePicker: DatePickerService;
  deviceAuthentication: DeviceAuthenticationService;
  files: FileService;
  googleSignIn: GoogleSignInService;
  pdfViewer: PdfViewerService;
  push: PushService;
  screenCapture: ScreenCaptureService;
  secureStorage: SecureStorageService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
}
