import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ComponentProps, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/shell/QueryState';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useDebounced } from '@/hooks/useDebounced';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { size, space } from '@/theme/tokens';
import { ListCell } from './ListCell';

const BRIDGE_MS = 600;
const LONG_LIST = 100;
const FIRST_PAINT_MS = 250;
const DRAWN_AHEAD = 500;

/** The result of an infinite query's hook. */
export interface PagedQuery extends Omit<ComponentProps<typeof QueryState>['query'], 'refetch'> {
  isUninitialized: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): unknown;
}

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  /** Shown when the server has answered with nothing. */
  empty: ReactNode;
  /** What else a pull refreshes. */
  alsoRefresh?: Parameters<typeof usePullToRefresh>;
  underFab?: boolean;
  /** No room between the rows, as in a table. */
  flush?: boolean;
}

/** An endless list with pull to refresh and its loading, failed and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderRow,
  header,
  empty,
  alsoRefresh = [],
  underFab,
  flush,
  ...list
}: Props<Item>) {
  const { t } = useTranslation();
  const { error, currentData, isFetching, isUninitialized, hasNextPage } = query;
  const refreshControl = usePullToRefresh(
    // A pull happens at the top, where the pages further down are of no use.
    { isUninitialized, refetch: () => query.refetch({ refetchCachedPages: false }) },
    ...alsoRefresh,
  );
  useRefreshOnReturn([query, ...alsoRefresh], { isLong: items.length > LONG_LIST });
  // The rows of an earlier search bridge a short wait, but must not pass for the answer.
  const isAnswered = currentData !== undefined;
  const wasAnswered = useDebounced(isAnswered, BRIDGE_MS);
  // Rows out of sight follow those in sight, whose first paint they would hold up.
  const [isDrawn, setDrawn] = useState(false);
  const loadMore = (): void => void query.fetchNextPage();

  const more =
    error && !isFetching ? (
      <Button label={t('discover.loadMore')} variant="secondary" onPress={loadMore} />
    ) : (
      <SkeletonRows count={1} />
    );

  return (
    <FlashList
      {...list}
      data={isAnswered || (!error && wasAnswered) ? items : []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={flush ? styles.flush : styles.row}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState
          query={{ ...query, data: currentData }}
          skeleton={<SkeletonRows style={styles.row} />}
        >
          {empty}
        </QueryState>
      }
      ListFooterComponent={hasNextPage ? <View style={styles.row}>{more}</View> : null}
      onEndReached={hasNextPage && !isFetching && !error ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      onLoad={() => setTimeout(setDrawn, FIRST_PAINT_MS, true)}
      drawDistance={isDrawn ? DRAWN_AHEAD : 0}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={underFab ? styles.underFab : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: space.sm },
  flush: { paddingHorizontal: space.gutter },
  content: { paddingBottom: space.lg },
  underFab: { paddingBottom: size.fabClearance },
});
