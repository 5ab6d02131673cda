// A signed-in app opens the socket for live updates.
import './webSocket';

import type { Services } from '@/services';

import { createFakeCrashReportService } from './crashReports';
import { fakeDatePickerService } from './datePicker';
import { createFakeFileService } from './files';
import { createFakePdfViewerService } from './pdfViewer';
import { createFakePushService } from './push';
import { createFakeScreenCaptureService } from './screenCapture';

export function createFakeServices(): Services {
  const secureItems = new Map<string, string>();
  return {
    crashReports: createFakeCrashReportService(),
    datePicker: fakeDatePickerService,
    deviceAuthentication: { authenticate: jest.fn().mockResolvedValue('confirmed') },
    files: createFakeFileService(),
    googleSignIn: { requestIdToken: jest.fn().mockResolvedValue('id-token') },
    pdfViewer: createFakePdfViewerService(),
    push: createFakePushService(),
    screenCapture: createFakeScreenCaptureService(),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
  };
}
