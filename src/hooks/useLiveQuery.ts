import { listenToServerQuery } from '@/src/services/firestore/listenToServerQuery';
import { areQueriesEqual, type Query } from '@/src/services/firestore/queryOperations';

import type { QueryState } from './queryState';
import { useListener } from './useListener';
import { useStableValue } from './useStableValue';

/** Listens to `query`, which may be built again on every render. Null listens to nothing. */
export function useLiveQuery<Entity>(query: Query<Entity> | null): QueryState<Entity[]> {
  return useListener(useStableValue(query, areQueriesEqual), listenToServerQuery<Entity>);
}
