import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useBottomClearance } from "@/components/navigation/tab-insets";
import { Skeleton } from "@/components/ui/skeleton";
import type { PagedQuery, ScreenQuery } from "@/hooks/queries/use-screen-query";
import { centeredColumn, space } from "@/theme/metrics";

import { PageHeading, type PageHeadingProps } from "./page-heading";
import { QueryStatus } from "./query-view";
import { useRefreshControl } from "./use-refresh-control";

type ListPageProps<Item> = PageHeadingProps & {
  query: ScreenQuery<Item[]> & Partial<PagedQuery<Item>>;
  renderItem: (item: Item) => ReactNode;
  emptyState?: ReactNode;
  /** Content between the heading and the list. */
  children?: ReactNode;
};

/** A page whose main content is a long or paged list. */
export function ListPage<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
  children,
  ...headingProps
}: ListPageProps<Item>): ReactNode {
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl();
  const itemCount = query.data?.length;

  // onEndReached fires once. Keeping it as state loads the page even if a refetch was in flight.
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number>();
  useEffect(() => {
    if (itemCount === itemCountAtEnd && !query.error) query.loadNextPage?.();
  });

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      onEndReached={() => setItemCountAtEnd(itemCount)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList holds the scroll position, which would hide a new first item.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.cell}>
          <PageHeading {...headingProps} />
          {children}
          <QueryStatus query={query} />
          {itemCount === 0 && emptyState}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.cell, { paddingBottom: bottomClearance }]}>
          {query.hasNextPage && !query.error && <Skeleton rowCount={1} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { ...centeredColumn, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
