import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactNode, useEffect, useState } from 'react';

import { createPersister, shouldPersistQuery } from './queryCache';

const STALE_TIME_MS = 2000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The HTTP client owns the retries.
      queries: { retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      // A write fails at once when offline. Pausing it would move money at a later, unseen time.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface QueryProviderProps {
  userId: string | undefined;
  children: ReactNode;
}

export function QueryProvider({ userId, children }: QueryProviderProps): ReactNode {
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => createPersister(userId));
  useEffect(() => {
    persister.setWritable(true);
    return () => {
      // Otherwise the cleared cache would replace the stored one.
      persister.setWritable(false);
      client.clear();
    };
  }, [client, persister]);
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: Infinity,
        buster: Constants.expoConfig?.version,
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
      }}
      // Restored data is shown at once and refetched, however recent it is.
      onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
