import { useSession } from '@/src/context/SessionContext';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { buildExistenceQuery } from '@/src/services/firestore/queries/admin';

import { useLiveQuery } from './useLiveQuery';

/** Returns whether `collection` holds any document, or undefined until the server answers. */
export function useHasRecords<Entity>(
  collection: CollectionDefinition<Entity>,
): boolean | undefined {
  const { data } = useLiveQuery(buildExistenceQuery(useSession().database, collection));
  return data && data.length > 0;
}
