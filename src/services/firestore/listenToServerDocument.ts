import { onSnapshot, type DocumentReference } from 'firebase/firestore';

import type { Unsubscribe } from '@/src/platform/unsubscribe';

/** Calls `onResult` each time the server confirms the document, with null if it does not exist. */
export function listenToServerDocument<Entity>(
  reference: DocumentReference<Entity>,
  onResult: (entity: Entity | null) => void,
  onError: () => void,
): Unsubscribe {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onResult(snapshot.data() ?? null);
    },
    onError,
  );
}
