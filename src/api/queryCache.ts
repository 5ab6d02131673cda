import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import { getAuthSession } from '@/store/auth.store';

/** The `meta` of a query that may be written to disk. No other query is. */
export const PERSISTED = { isPersisted: true };

/** Queries of one kind share the first two elements of their key. */
export const MAX_PERSISTED_QUERIES_PER_KIND = 20;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export function shouldPersistQuery(query: Query): boolean {
  // A query whose refetch failed still has the data that offline reads need.
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

interface CachePersister extends Persister {
  setWritable: (isWritable: boolean) => void;
}

export function createPersister(userId: string | undefined): CachePersister {
  let isWritable = true;
  const persister = createAsyncStoragePersister({
    key: getStorageKey(userId),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can arrive after sign-out has cleared the cache.
      setItem: async (key, value) => {
        if (isWritable && userId && getAuthSession()?.userId === userId) {
          await AsyncStorage.setItem(key, value);
        }
      },
    },
  });
  return {
    ...persister,
    setWritable: (value) => {
      isWritable = value;
    },
  };
}

export function clearPersistedCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

/** Bounds the cache to the newest queries of each kind and the first page of each list. */
export function serializeCache(client: PersistedClient): string {
  const countByKind = new Map<string, number>();
  const queries: PersistedQuery[] = [];
  const newestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  for (const query of newestFirst) {
    const kind = query.queryKey.slice(0, 2).join();
    const count = (countByKind.get(kind) ?? 0) + 1;
    countByKind.set(kind, count);
    if (count <= MAX_PERSISTED_QUERIES_PER_KIND) {
      queries.push(toStoredQuery(query));
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function toStoredQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const storedData = isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: storedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function getStorageKey(userId: string | undefined): string {
  return `queryCache.${userId}`;
}
