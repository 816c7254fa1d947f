import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';

interface Refetchable {
  isUninitialized: boolean;
  refetch(): unknown;
}

/** The `refreshControl` of a list. It spins for a pull only, not for a refetch in the background. */
export function usePullToRefresh(...queries: Refetchable[]): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    const started = queries.filter((query) => !query.isUninitialized);
    await Promise.allSettled(started.map((query) => query.refetch()));
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
