import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDateTime } from '@/utils/dates';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { Skeleton, SkeletonRows } from './Skeleton';

interface QueryStatusProps<Data> {
  query: QueryState<Data>;
  /** SkeletonBlocks in the shape of the content. */
  skeleton?: ReactNode;
}

/** Renders the loading, error or offline state of `query`, and nothing when it is up to date. */
export function QueryStatus({
  query,
  skeleton = <SkeletonRows />,
}: QueryStatusProps<unknown>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasData = query.data !== undefined;

  if (!isOnline && hasData) {
    const time = formatDateTime(new Date(query.dataUpdatedAt).toISOString());
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.lastUpdated', { time })}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    );
  }
  return hasData ? null : <Skeleton>{skeleton}</Skeleton>;
}

/** Renders the status of `query`, followed by its content whenever there is data, cached or new. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryStatusProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  return (
    <>
      <QueryStatus query={query} skeleton={skeleton} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
