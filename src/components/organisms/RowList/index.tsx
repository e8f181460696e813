import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { Separator } from '@/components/atoms/Separator';
import { PullToRefresh } from '@/components/molecules/PullToRefresh';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { SavedDataNotice } from '@/components/molecules/SavedDataNotice';
import { useScrollBottomPadding } from '@/components/templates/scrollBottomPadding';

interface ListQuery {
  dataUpdatedAt: number;
  error: Error | null;
  fetchNextPage?: () => unknown;
  hasNextPage?: boolean;
  isFetching: boolean;
  isFetchingNextPage?: boolean;
  isRefetchError: boolean;
  refetch: () => Promise<unknown>;
}

interface Props<Item> {
  emptyState: ReactElement;
  footer?: ReactNode;
  /** Splits the list into cards. An item with no card, such as a heading, has no background. */
  getCardKey?: (item: Item) => string | undefined;
  /** Rows of one type are recycled for each other. */
  getItemType?: (item: Item) => string;
  getKey: (item: Item) => string;
  header?: ReactNode;
  /** For a `header` so tall that a full-size error would put Retry out of view. */
  isErrorCompact?: boolean;
  /** Undefined until the query has data. */
  items: readonly Item[] | undefined;
  /** Gives the list its loading, error and saved-data states, pull to refresh and paging. */
  query?: ListQuery;
  ref?: Ref<FlashListRef<Item>>;
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A screen's scrolling list, drawn as cards. Only the visible rows are mounted. */
export function RowList<Item>({
  emptyState,
  footer,
  getCardKey = () => 'card',
  getItemType,
  getKey,
  header,
  isErrorCompact,
  items,
  query,
  ref,
  renderRow,
}: Props<Item>): ReactElement {
  const bottomPadding = useScrollBottomPadding();
  const fullHeader = (
    <>
      {query && <SavedDataNotice query={query} />}
      {header}
    </>
  );

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage?.();
    }
  }

  function renderCardRow(item: Item, index: number): ReactElement {
    const cardKey = getCardKey(item);
    if (cardKey === undefined) {
      return renderRow(item, index);
    }
    const [isFirst, isLast] = [items?.[index - 1], items?.[index + 1]].map(
      (neighbor) => neighbor === undefined || getCardKey(neighbor) !== cardKey,
    );
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Separator />}
        {renderRow(item, index)}
      </View>
    );
  }

  // One list for every state, so that a field in `header` keeps its focus as results change.
  return (
    <FlashList
      contentContainerStyle={{
        // Growing centers the empty state.
        flexGrow: items?.length ? 0 : 1,
        paddingBottom: bottomPadding,
        paddingHorizontal: spacing.gutter,
      }}
      data={items}
      getItemType={getItemType}
      keyboardShouldPersistTaps="handled"
      keyExtractor={getKey}
      ListEmptyComponent={
        items || !query ? (
          emptyState
        ) : (
          <QueryFallback isErrorCompact={isErrorCompact} query={query} />
        )
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListHeaderComponent={
        <View
          style={[styles.header, Boolean(header || query?.isRefetchError) && styles.filledHeader]}
        >
          {fullHeader}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ref={ref}
      refreshControl={query && <PullToRefresh onRefresh={query.refetch} />}
      renderItem={({ index, item }) => renderCardRow(item, index)}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  filledHeader: { paddingBottom: spacing.medium },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  footer: { gap: spacing.medium, paddingTop: spacing.medium },
  header: { gap: spacing.medium },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { backgroundColor: colors.surface, paddingHorizontal: spacing.large },
});
