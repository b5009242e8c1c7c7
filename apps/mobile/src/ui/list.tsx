import type { Page } from '@bus/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useDataTimeReport } from './data-time';
import { Column } from './layout';
import { QueryFallback, type QueryState } from './query-view';
import { SCREEN_PADDING_STYLE } from './screen';
import { CardsSkeleton } from './skeleton';
import { SPACING } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface ListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** False joins the items, as the rows of a table. */
  hasItemGap?: boolean;
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

function ItemGap(): ReactNode {
  return <View style={{ height: SPACING.sm }} />;
}

/** A virtualized list that fills a screen's body or a full-height sheet. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  hasItemGap = true,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: ListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={{ paddingBottom: SPACING.md }}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={footer ? <View style={{ paddingTop: SPACING.sm }}>{footer}</View> : null}
      ListEmptyComponent={<View>{emptyState}</View>}
      contentContainerStyle={SCREEN_PADDING_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
    />
  );
}

interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Pick<ListProps<Item>, 'renderItem' | 'header' | 'emptyState'> {
  query: PagedQueryState<Item>;
}

/** A List over an infinite query, with its loading and error states. It loads the next page near the end. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  ...props
}: PagedListProps<Item>): ReactNode {
  useDataTimeReport(query);
  const pages = query.currentData?.pages;
  const canLoadMore = query.hasNextPage && !query.isFetching && query.error === undefined;
  const nextPageQuery = { ...query, refetch: query.fetchNextPage };
  return (
    <List
      {...props}
      items={pages?.flatMap((page) => page.items) ?? []}
      getKey={(item) => item.id}
      emptyState={pages === undefined ? <QueryFallback query={query} /> : emptyState}
      footer={
        pages !== undefined &&
        query.hasNextPage && <QueryFallback query={nextPageQuery} skeleton={<CardsSkeleton count={1} />} />
      }
      onRefresh={query.refetch}
      onEndReached={canLoadMore ? () => void query.fetchNextPage() : undefined}
    />
  );
}
