import type { CrashReportService } from '@/services/crashReports';

export const browserCrashReportService: CrashReportService = {};
