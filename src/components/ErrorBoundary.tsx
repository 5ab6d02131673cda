import { Component, type ErrorInfo, type PropsWithChildren, type ReactNode } from 'react';

import { clearPersistedCache } from '@/api/queryCache';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import type { CrashReportService } from '@/services/crashReports';
import { getAuthSession } from '@/store/auth.store';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashReports: CrashReportService;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo): void {
    this.props.crashReports.reportError(error, componentStack);
  }

  /** Drops the cached server data, which may be what failed to render. Drafts stay. */
  async restartApp(): Promise<void> {
    const userId = getAuthSession()?.userId;
    if (userId) {
      await clearPersistedCache(userId);
    }
    this.setState({ hasError: false });
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => void this.restartApp()} />;
    }
    return this.props.children;
  }
}
