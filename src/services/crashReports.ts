export type CrashReportService = object;
