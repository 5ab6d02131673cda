import type { QueryClient } from '@tanstack/react-query';

import { NotificationResourcesItem } from './generated';

/** The first element of a query key. The server names these when something changes. */
export type Resource = NotificationResourcesItem;

export const ALL_RESOURCES = Object.values(NotificationResourcesItem);

export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): void {
  for (const resource of resources) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
}
