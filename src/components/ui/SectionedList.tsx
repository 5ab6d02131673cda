import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/api/pagination';
import type { QueryState } from '@/api/queryState';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';

import { ErrorState } from './ErrorState';
import { QueryStatus } from './QueryContent';
import { Stack } from './Stack';
import { RowDivider } from './Surface';
import { Typography } from './Typography';
import { useRefreshControl } from './useRefreshControl';

interface ListSection<Item> {
  title: string;
  items: Item[];
}

type Entry<Item> =
  { type: 'title'; title: string } | { type: 'row'; item: Item; isFirst: boolean; isLast: boolean };

interface SectionedListProps<Item> {
  /** Supplies the loading, error and offline states, and the next page. */
  query: PagedQuery<unknown>;
  /** Further queries that a refresh includes. */
  relatedQueries?: readonly QueryState[];
  sections: ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A virtualized list whose sections look like RowGroups. It goes inside a ScreenFrame. */
export function SectionedList<Item extends { id: string }>({
  query,
  relatedQueries = [],
  sections,
  renderItem,
  header,
  emptyState,
}: SectionedListProps<Item>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl([query, ...relatedQueries]);
  const entries = useMemo(() => sections.flatMap(toEntries), [sections]);

  function renderEntry({ item: entry }: { item: Entry<Item> }): React.JSX.Element {
    if (entry.type === 'title') {
      return (
        <Typography role="heading" variant="heading" style={styles.title}>
          {entry.title}
        </Typography>
      );
    }
    return (
      <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
        {!entry.isFirst && <RowDivider />}
        {renderItem(entry.item)}
      </View>
    );
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) {
      return;
    }
    // Cancelling a running refetch would keep the outdated pages and mark them as current.
    if (query.isFetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => (entry.type === 'title' ? entry.title : entry.item.id)}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {query.data !== undefined && <QueryStatus query={query} />}
          {header}
          {query.data === undefined && <QueryStatus query={query} />}
          {query.data !== undefined && entries.length === 0 && emptyState}
        </Stack>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.sm,
      }}
    />
  );
}

/** Groups consecutive `items` that have the same title. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ListSection<Item>[] {
  const sections: ListSection<Item>[] = [];
  for (const item of items) {
    const title = getTitle(item);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) {
      lastSection.items.push(item);
    } else {
      sections.push({ title, items: [item] });
    }
  }
  return sections;
}

function toEntries<Item>({ title, items }: ListSection<Item>): Entry<Item>[] {
  const rows = items.map<Entry<Item>>((item, index) => ({
    type: 'row',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return rows.length > 0 ? [{ type: 'title', title }, ...rows] : [];
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ paddingVertical: spacing.md }}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('loading')} color={colors.link} />
      )}
      {query.isFetchNextPageError && !query.isFetching && (
        <ErrorState error={query.error} onRetry={() => query.fetchNextPage()} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingTop: spacing.xs },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
