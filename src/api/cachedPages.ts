import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

type CachedPages<Item> = InfiniteData<{ results: Item[] }>;

/** Returns the options that start a detail query with its row from a cached paged list. */
export function getInitialDataFromList<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): { initialData: Item | undefined; initialDataUpdatedAt: number | undefined } {
  const state = queryClient.getQueryState<CachedPages<Item>>(listKey);
  const items = state?.data?.pages.flatMap((page) => page.results);
  return {
    initialData: items?.find((item) => item.id === itemId),
    initialDataUpdatedAt: state?.dataUpdatedAt,
  };
}

export function removeFromCachedList(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): void {
  updatePages(queryClient, listKey, (items) => items.filter((item) => item.id !== itemId));
}

/** Moves `item` to the start of a cached paged list, so that it shows before the refetch ends. */
export function prependToCachedList(
  queryClient: QueryClient,
  listKey: QueryKey,
  item: { id: string },
): void {
  removeFromCachedList(queryClient, listKey, item.id);
  updatePages(queryClient, listKey, (items, index) => (index === 0 ? [item, ...items] : items));
}

function updatePages(
  queryClient: QueryClient,
  listKey: QueryKey,
  updateItems: (items: { id: string }[], pageIndex: number) => { id: string }[],
): void {
  queryClient.setQueryData<CachedPages<{ id: string }>>(
    listKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          results: updateItems(page.results, index),
        })),
      },
  );
}
