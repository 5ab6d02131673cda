import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getInitialDataFromList, prependToCachedList } from './cachedPages';
import {
  cancelTimeOff,
  getTimeOff,
  type LeaveBalance,
  listLeaveBalances,
  listTimeOff,
  type TimeOff,
} from './generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { PERSISTED } from './queryCache';
import { invalidateResources } from './resources';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const LIST_KEY = ['timeoff', 'list'];
const DETAIL_KEY = ['timeoff', 'detail'];

export function useLeaveBalances(): UseQueryResult<LeaveBalance[]> {
  return useQuery({
    queryKey: ['timeoff', 'balances'],
    queryFn: ({ signal }) => listLeaveBalances({ signal }),
    meta: PERSISTED,
  });
}

export function useTimeOffRequests(): PagedQuery<TimeOff> {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor, signal) => listTimeOff({ cursor }, { signal }),
    meta: PERSISTED,
  });
}

export function useTimeOff(timeOffId: string): UseQueryResult<TimeOff> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...DETAIL_KEY, timeOffId],
    queryFn: ({ signal }) => getTimeOff(timeOffId, { signal }),
    meta: PERSISTED,
    ...getInitialDataFromList<TimeOff>(queryClient, LIST_KEY, timeOffId),
  });
}

export function useCancelTimeOff(onCancelled: () => void): ApiMutation<TimeOff, string> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: cancelTimeOff,
    invalidates: ['timeoff'],
    onSuccess: (timeOff) => {
      queryClient.setQueryData([...DETAIL_KEY, timeOff.id], timeOff);
      onCancelled();
    },
  });
}

export function cacheSubmittedTimeOff(queryClient: QueryClient, timeOff: TimeOff): void {
  queryClient.setQueryData([...DETAIL_KEY, timeOff.id], timeOff);
  prependToCachedList(queryClient, LIST_KEY, timeOff);
  invalidateResources(queryClient, ['timeoff']);
}
