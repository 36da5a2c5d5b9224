import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { formatDay } from '@/lib/format/time';
import { SPACING } from '@/theme/tokens';
import { ErrorBanner } from './Banner';
import { SectionLabel } from './Card';
import { Column } from './Layout';
import { LoadingState, QueryFallback, type QueryState } from './QueryBoundary';

interface QueryListProps<Item> {
  query: QueryState<Item[]> & {
    hasNextPage?: boolean;
    fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
  };
  /** Replaces the query's items, for a filtered or sorted view. */
  visibleItems?: Item[];
  getKey: (item: Item) => string;
  /** Groups consecutive items under a heading for their day. */
  getDay?: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list with pull to refresh, paging, and loading, error and empty states. */
export function QueryList<Item>({
  query,
  visibleItems,
  getKey,
  getDay,
  renderItem,
  header,
  emptyState,
}: QueryListProps<Item>): ReactNode {
  const refresh = useAction(() => query.refetch());
  const items = visibleItems ?? query.data;

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = items?.[index - 1];
    const startsDay = getDay && (!previousItem || getDay(previousItem) !== getDay(item));
    return (
      <Column gap="sm" style={[styles.row, startsDay && styles.firstRowOfDay]}>
        {startsDay && <SectionLabel>{formatDay(getDay(item), 'EEEE d MMMM yyyy')}</SectionLabel>}
        {renderItem(item)}
      </Column>
    );
  }

  const nextPageState = query.error ? (
    <ErrorBanner error={query.error} />
  ) : (
    <LoadingState message="Loading more…" />
  );
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })}
      // The empty last child adds a gap only when the header renders something.
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <Column />
        </Column>
      }
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.hasNextPage ? nextPageState : null}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  row: { paddingBottom: SPACING.md },
  firstRowOfDay: { paddingTop: SPACING.xs },
});
