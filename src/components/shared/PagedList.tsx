import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { useTabBarScrollHandler } from '../navigation/tabBarVisibility';
import { ListScrollView } from './ListScrollView';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { ScrollContent } from './ScrollContent';
import { useContentBottomPadding } from './useContentBottomPadding';
import { useRefreshControl } from './useRefreshControl';

// New items at the top must come into view after a refresh, not stay above the viewport.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'numColumns' | 'getItemType' | 'extraData'
> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the items. */
  header?: ReactElement | null;
  /** Follows the last page, or the empty state. */
  footer?: ReactElement;
  /** Less than the page gutter for a grid whose cells have their own padding. */
  horizontalPadding?: number;
  hasCartShortcut?: boolean;
}

/** A virtualized list of a keyset-paged query, with pull to refresh and every query state. */
export function PagedList<Item>({
  query,
  empty,
  skeleton,
  header,
  footer,
  horizontalPadding = spacing.gutter,
  hasCartShortcut,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  const paddingBottom = useContentBottomPadding(hasCartShortcut);
  const refreshControl = useRefreshControl(query.refetch);
  const handleScroll = useTabBarScrollHandler();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() =>
        items.length === 0 ? (
          <ScrollContent onRefresh={query.refetch}>
            {header}
            {empty}
            {footer}
          </ScrollContent>
        ) : (
          <FlashList
            tabIndex={0}
            {...listProps}
            data={items}
            ListHeaderComponent={header}
            ItemSeparatorComponent={ItemSeparator}
            ListFooterComponent={
              query.hasNextPage ? (
                <NextPageStatus
                  isLoading={query.isFetchingNextPage}
                  hasFailed={query.isFetchNextPageError}
                  onRetry={() => void query.fetchNextPage()}
                />
              ) : (
                footer
              )
            }
            onEndReached={loadNextPage}
            onEndReachedThreshold={1.5}
            onScroll={handleScroll}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderScrollComponent={ListScrollView}
            contentContainerStyle={{ paddingHorizontal: horizontalPadding, paddingTop: spacing.xs, paddingBottom }}
          />
        )
      }
    </QueryView>
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

function NextPageStatus({
  isLoading,
  hasFailed,
  onRetry,
}: {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}): ReactElement | null {
  if (isLoading) {
    return <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.status} />;
  }
  return hasFailed ? (
    <Notice
      tone="error"
      message="The rest of the list didn't load."
      action={{ label: 'Retry', onPress: onRetry }}
      style={styles.status}
    />
  ) : null;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  status: { marginTop: spacing.lg },
});
