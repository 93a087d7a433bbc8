import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';

import { createRefusal } from './refusal';

/** Returns the entity in `snapshot`. Throws `not-found` if the document does not exist. */
export function requireEntity<Entity>(snapshot: DocumentSnapshot<Entity>): Entity {
  const entity = snapshot.data();
  if (entity === undefined) {
    throw createRefusal('not-found', `Document ${snapshot.ref.path} does not exist`, {
      userMessage: 'This record no longer exists.',
    });
  }
  return entity;
}

export function getEntities<Entity>(snapshot: QuerySnapshot<Entity>): Entity[] {
  return snapshot.docs.map((document) => document.data());
}
