import type { UseQueryResult } from '@tanstack/react-query';

/** What the components need of a query. Plain and paged queries both fit. */
export interface QueryState<Data = unknown> extends Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'isFetching'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}
