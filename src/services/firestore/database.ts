import {
  collection,
  doc,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
} from 'firebase/firestore';
import type * as z from 'zod';

import {
  ORGANISATIONS_PATH,
  organisationSchema,
  type Organisation,
} from '@/src/domain/organisation/organisation';
import type { CollectionDefinition, SubcollectionDefinition } from '@/src/domain/schema/collection';
import { MEMBERSHIPS_PATH, membershipSchema, type Membership } from '@/src/domain/staff/membership';

/** Typed references to the documents of one organisation. */
export interface Database {
  firestore: Firestore;
  organisationRef: DocumentReference<Organisation>;
  getCollection<Entity>(definition: CollectionDefinition<Entity>): CollectionReference<Entity>;
  getDocument<Entity>(
    definition: CollectionDefinition<Entity>,
    id: string,
  ): DocumentReference<Entity>;
  getSubcollection<Entity>(
    definition: SubcollectionDefinition<Entity>,
    parentId: string,
  ): CollectionReference<Entity>;
}

export function createDatabase(firestore: Firestore, orgId: string): Database {
  const organisationRef = doc(firestore, ORGANISATIONS_PATH, orgId);
  return {
    firestore,
    organisationRef: organisationRef.withConverter(createConverter(organisationSchema)),
    getCollection: ({ name, schema }) =>
      collection(organisationRef, name).withConverter(createConverter(schema)),
    getDocument: ({ name, schema }, id) =>
      doc(organisationRef, name, id).withConverter(createConverter(schema)),
    getSubcollection: ({ parentName, name, schema }, parentId) =>
      collection(organisationRef, parentName, parentId, name).withConverter(
        createConverter(schema),
      ),
  };
}

export function getMembershipRef(firestore: Firestore, uid: string): DocumentReference<Membership> {
  return doc(firestore, MEMBERSHIPS_PATH, uid).withConverter(createConverter(membershipSchema));
}

function createConverter<Entity>(schema: z.ZodType<Entity>): FirestoreDataConverter<Entity> {
  return {
    toFirestore: (entity: unknown) => entity as DocumentData,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  };
}
