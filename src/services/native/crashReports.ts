import * as Sentry from '@sentry/react-native';

import type { CrashReportService } from '@/services/crashReports';

import { scrubBreadcrumb, scrubEvent } from './crashReportScrubbing';

export function startCrashReports(dsn: string | undefined): CrashReportService {
  if (!dsn) {
    return { reportError: () => {} };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // A screen can show a card number.
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: scrubEvent,
    beforeBreadcrumb: scrubBreadcrumb,
  });
  return {
    reportError: (error, componentStack) =>
      Sentry.captureException(error, { contexts: { react: { componentStack } } }),
  };
}

export const nativeCrashReportService = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
