import type { CrashReportService } from '@/services/crashReports';

export const nativeCrashReportService: CrashReportService = {};
