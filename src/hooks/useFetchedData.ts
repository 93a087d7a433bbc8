import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { QueryState } from './queryState';
import { useIsOnline } from './useSyncState';

/**
 * Fetches data that cannot be listened to, such as an aggregate. It is fetched again when
 * `useCallable` invalidates the queries and when the connection returns.
 */
export function useFetchedData<Data>(
  options: Pick<
    UseQueryOptions<Data>,
    'queryKey' | 'queryFn' | 'refetchInterval' | 'placeholderData'
  >,
): QueryState<Data> {
  const { data, isError, refetch } = useQuery({ ...options, enabled: useIsOnline() });
  return { data, hasError: isError, retry: () => void refetch() };
}
