export interface CrashReportService {
  /** Reports an error that an error boundary caught. Uncaught errors are reported without it. */
  reportError: (error: unknown, componentStack?: string | null) => void;
}
