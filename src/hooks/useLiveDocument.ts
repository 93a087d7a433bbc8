import { useMemo } from 'react';

import { useSession } from '@/src/context/SessionContext';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { listenToServerDocument } from '@/src/services/firestore/listenToServerDocument';

import type { QueryState } from './queryState';
import { useListener } from './useListener';

/** Listens to one document. `data` is null if it does not exist. Without an `id` it stays undefined. */
export function useLiveDocument<Entity>(
  collection: CollectionDefinition<Entity>,
  id: string | null | undefined,
): QueryState<Entity | null> {
  const { database } = useSession();
  const reference = useMemo(
    () => (id ? database.getDocument(collection, id) : null),
    [collection, database, id],
  );
  return useListener(reference, listenToServerDocument<Entity>);
}
