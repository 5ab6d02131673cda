import { dehydrate, QueryClient } from '@tanstack/react-query';

import {
  MAX_PERSISTED_QUERIES_PER_KIND,
  PERSISTED,
  serializeCache,
  shouldPersistQuery,
} from './queryCache';

async function getStoredData(queries) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const { data, ...options } of queries) {
    await client.prefetchQuery({ ...options, queryFn: () => data });
  }
  const clientState = dehydrate(client, { shouldDehydrateQuery: shouldPersistQuery });
  const stored = JSON.parse(serializeCache({ buster: '', timestamp: 0, clientState }));
  return stored.clientState.queries.map((query) => query.state.data);
}

it('stores only the queries that opt in', async () => {
  const storedData = await getStoredData([
    { queryKey: ['wallet', 'home'], data: 'home', meta: PERSISTED },
    { queryKey: ['quote'], data: 'quote' },
  ]);

  expect(storedData).toEqual(['home']);
});

it('stores only the first page of a list', async () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  const storedData = await getStoredData([
    { queryKey: ['wallet', 'transactions'], data, meta: PERSISTED },
  ]);

  expect(storedData).toEqual([{ pages: ['first'], pageParams: [null] }]);
});

it('bounds the number of stored queries of one kind', async () => {
  const queries = Array.from({ length: 100 }, (_, index) => ({
    queryKey: ['wallet', 'transaction', index],
    data: index,
    meta: PERSISTED,
  }));

  expect(await getStoredData(queries)).toHaveLength(MAX_PERSISTED_QUERIES_PER_KIND);
});
