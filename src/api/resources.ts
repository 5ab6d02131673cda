import type { QueryClient } from '@tanstack/react-query';

/** The first element of a query key. The server names these when something changes. */
export type Resource =
  | 'session'
  | 'wallet'
  | 'destinations'
  | 'auto_withdrawal'
  | 'cards'
  | 'expenses'
  | 'timeoff'
  | 'contracts'
  | 'insurance'
  | 'payslips'
  | 'notifications';

export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): void {
  for (const resource of resources) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
}
