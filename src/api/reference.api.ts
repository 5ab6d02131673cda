import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type Country,
  type Currency,
  type FxRates,
  getFxRates,
  listCountries,
  listCurrencies,
} from './generated';
import { PERSISTED } from './queryCache';

const FX_STALE_TIME_MS = 10 * 60_000;

export function useCurrencies(): UseQueryResult<Currency[]> {
  return useQuery({
    queryKey: ['reference', 'currencies'],
    queryFn: () => listCurrencies(),
    staleTime: Infinity,
    meta: PERSISTED,
  });
}

export function useCountries(): UseQueryResult<Country[]> {
  return useQuery({
    queryKey: ['reference', 'countries'],
    queryFn: () => listCountries(),
    staleTime: Infinity,
    meta: PERSISTED,
  });
}

export function useFxRates(): UseQueryResult<FxRates> {
  return useQuery({
    queryKey: ['reference', 'fx'],
    queryFn: () => getFxRates(),
    staleTime: FX_STALE_TIME_MS,
    meta: PERSISTED,
  });
}
