import { Component, type ErrorInfo, type PropsWithChildren, type ReactNode } from 'react';

import { clearPersistedCache } from '@/api/queryCache';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { type Services, ServicesContext } from '@/services';
import { getAuthSession } from '@/store/auth.store';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  static override contextType = ServicesContext;

  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo): void {
    (this.context as Services).crashReports.reportError(error, componentStack);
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
