import type { CrashReportService } from '@/services/crashReports';

/** React already writes each error that a boundary catches to the browser's console. */
export const browserCrashReportService: CrashReportService = { reportError: () => {} };
