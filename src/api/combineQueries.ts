import type { QueryState } from './queryState';

/** Returns one state for two queries, which has data once both have. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    dataUpdatedAt: Math.min(first.dataUpdatedAt, second.dataUpdatedAt),
    error: first.error ?? second.error,
    isFetching: first.isFetching || second.isFetching,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
