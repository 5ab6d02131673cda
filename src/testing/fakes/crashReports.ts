import type { CrashReportService } from '@/services/crashReports';

export function createFakeCrashReportService(): CrashReportService {
  return { reportError: jest.fn() };
}
