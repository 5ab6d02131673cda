import type { PropsWithChildren, ReactNode } from 'react';

import { AwaitingInvitationScreen } from '@/screens/signIn/AwaitingInvitationScreen';
import { useAuthStore } from '@/store/auth.store';

/**
 * Shows Awaiting invitation in place of the tabs. As a route of its own, it would leave the stack
 * when a contract arrives, and a screen above it would have none to go back to.
 */
export function InvitationGate({ children }: PropsWithChildren): ReactNode {
  const isAwaitingInvitation = useAuthStore((state) => state.session?.isAwaitingInvitation);
  return isAwaitingInvitation ? <AwaitingInvitationScreen /> : children;
}
