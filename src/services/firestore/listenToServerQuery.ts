import { onSnapshot, type Query } from 'firebase/firestore';

import type { Unsubscribe } from '@/src/platform/unsubscribe';

/**
 * Calls `onResult` with the entities of `query` each time the server confirms them. Snapshots from
 * the SDK's cache are ignored: without a connection they are empty, which does not mean "none".
 */
export function listenToServerQuery<Entity>(
  query: Query<Entity>,
  onResult: (entities: Entity[]) => void,
  onError: () => void,
): Unsubscribe {
  // Only changed documents are parsed, so unchanged entities keep their identity.
  const entities: Entity[] = [];

  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
        if (type !== 'added') entities.splice(oldIndex, 1);
        if (type !== 'removed') entities.splice(newIndex, 0, doc.data());
      }
      if (!snapshot.metadata.fromCache) onResult([...entities]);
    },
    onError,
  );
}
