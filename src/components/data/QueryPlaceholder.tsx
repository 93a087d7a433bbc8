import type { ReactNode } from 'react';

import type { QueryState } from '@/src/hooks/queryState';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { EmptyState } from '../shared/EmptyState';
import { ErrorState } from '../shared/ErrorState';
import { ListSkeleton } from '../shared/Skeleton';

interface QueryPlaceholderProps {
  /** Every query that the content is waiting for. */
  queries: readonly QueryState<unknown>[];
  skeleton?: ReactNode;
}

/** Renders an error, an offline notice or a skeleton while one of `queries` has no data. */
export function QueryPlaceholder({ queries, skeleton = <ListSkeleton /> }: QueryPlaceholderProps) {
  const isOnline = useIsOnline();
  const failedQueries = queries.filter((query) => query.hasError);

  function retryFailedQueries(): void {
    for (const query of failedQueries) query.retry();
  }

  if (failedQueries.length > 0) {
    return (
      <ErrorState
        message="Homeround didn’t answer. Try again in a moment."
        onRetry={retryFailedQueries}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud"
        tone="warning"
        title="This needs a connection"
        message="It will load by itself when you are back online."
      />
    );
  }
  return skeleton;
}
