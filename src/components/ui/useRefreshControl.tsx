import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { QueryState } from '@/api/queryState';
import { useColors } from '@/theme/useColors';

/** Refetches `queries` when the screen regains focus, and returns their pull-to-refresh control. */
export function useRefreshControl(
  queries: readonly QueryState[],
): ReactElement<RefreshControlProps> | undefined {
  const navigation = useNavigation();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refetchIdleQueries = useEffectEvent(() => {
    queries.filter((query) => !query.isFetching).forEach((query) => void query.refetch());
  });
  useEffect(() => navigation.addListener('focus', () => refetchIdleQueries()), [navigation]);

  async function refreshQueries(): Promise<void> {
    // A refetch stays paused while offline, which would leave the spinner turning.
    if (onlineManager.isOnline()) {
      setIsRefreshing(true);
      await Promise.all(queries.map((query) => query.refetch()));
      setIsRefreshing(false);
    }
  }

  if (queries.length === 0) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
