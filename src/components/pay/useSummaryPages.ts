import {
  skipToken,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PagedQueryState } from '@/src/hooks/usePagedQuery';
import { useIsOnline } from '@/src/hooks/useSyncState';
import type { SummaryPage } from '@/src/services/pay/summaryPages';

import { TOTALS_QUERY_KEY } from './payQueries';

/** A shorter page may not lengthen the list enough for it to ask for another. */
const MIN_PAGE_ITEM_COUNT = 8;

/** Pages through per-person totals. Nothing is fetched while `fetchPage` is undefined. */
export function useSummaryPages<Item, Cursor>(
  queryKey: QueryKey,
  fetchPage: ((cursor: Cursor | null) => Promise<SummaryPage<Item, Cursor>>) | undefined,
): PagedQueryState<Item> {
  type Page = SummaryPage<Item, Cursor>;
  const isOnline = useIsOnline();
  const { data, isError, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, { cursor: Cursor | null }>({
      queryKey: [TOTALS_QUERY_KEY, ...queryKey],
      queryFn: fetchPage ? ({ pageParam }) => fetchPage(pageParam.cursor) : skipToken,
      initialPageParam: { cursor: null },
      getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
      enabled: isOnline,
    });

  const pages = data?.pages ?? [];
  const items = pages.flatMap((page) => page.items);
  const canLoadMore = isOnline && hasNextPage && !isFetching && !isError;
  const isLastPageShort = (pages.at(-1)?.items.length ?? 0) < MIN_PAGE_ITEM_COUNT;
  useEffect(() => {
    if (canLoadMore && isLastPageShort) void fetchNextPage();
  }, [canLoadMore, fetchNextPage, isLastPageShort, pages.length]);

  const hasResult = items.length > 0 || (pages.length > 0 && !hasNextPage);
  return {
    data: hasResult && !isError ? items : undefined,
    hasError: isError,
    retry: () => void refetch(),
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage && hasResult,
    loadMore: () => {
      if (canLoadMore) void fetchNextPage();
    },
  };
}
