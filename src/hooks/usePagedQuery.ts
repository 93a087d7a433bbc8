import { useState } from 'react';

import { areQueriesEqual, limitQuery, type Query } from '@/src/services/firestore/queryOperations';

import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';
import { useStableValue } from './useStableValue';

export const PAGE_SIZE = 30;

export interface PagedQueryState<Entity> extends QueryState<Entity[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Listens to the first page of an ordered `query`. `loadMore` extends the listener by a page. */
export function usePagedQuery<Entity>(
  query: Query<Entity> | null,
  pageSize = PAGE_SIZE,
): PagedQueryState<Entity> {
  const source = useStableValue(query, areQueriesEqual);
  const [previous, setPrevious] = useState({ source, entities: [] as Entity[] });

  const previousPages = previous.source === source ? previous.entities : [];
  const maxCount = previousPages.length + pageSize;
  const state = useLiveQuery(source && limitQuery(source, maxCount));
  const hasMore = state.data?.length === maxCount;
  const isLoadingMore = previousPages.length > 0 && !state.data && !state.hasError;

  return {
    ...state,
    data: isLoadingMore ? previousPages : state.data,
    hasMore,
    isLoadingMore,
    loadMore: () => {
      if (state.data && hasMore) setPrevious({ source, entities: state.data });
    },
  };
}
