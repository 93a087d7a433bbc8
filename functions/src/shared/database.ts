import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
} from 'firebase-admin/firestore';
import type * as z from 'zod';

import {
  ORGANISATIONS_PATH,
  organisationSchema,
  type Organisation,
} from '@/src/domain/organisation/organisation';
import type { CollectionDefinition, SubcollectionDefinition } from '@/src/domain/schema/collection';
import { MEMBERSHIPS_PATH, membershipSchema, type Membership } from '@/src/domain/staff/membership';

/** The number of values that Firestore allows in one `in` filter. */
export const MAX_IN_FILTER_SIZE = 30;

/** Typed references to the documents of one organisation. */
export interface OrgDatabase {
  firestore: Firestore;
  orgId: string;
  organisationRef: DocumentReference<Organisation>;
  getCollection<Entity>(definition: CollectionDefinition<Entity>): CollectionReference<Entity>;
  getSubcollection<Entity>(
    definition: SubcollectionDefinition<Entity>,
    parentId: string,
  ): CollectionReference<Entity>;
}

export function createConverter<Entity>(schema: z.ZodType<Entity>): FirestoreDataConverter<Entity> {
  return {
    toFirestore: (entity: unknown) => entity as DocumentData,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  };
}

export function getOrganisations(firestore: Firestore): CollectionReference<Organisation> {
  return firestore
    .collection(ORGANISATIONS_PATH)
    .withConverter(createConverter(organisationSchema));
}

export function getMembershipRef(firestore: Firestore, uid: string): DocumentReference<Membership> {
  return firestore
    .collection(MEMBERSHIPS_PATH)
    .withConverter(createConverter(membershipSchema))
    .doc(uid);
}

export function createOrgDatabase(firestore: Firestore, orgId: string): OrgDatabase {
  const organisationRef = getOrganisations(firestore).doc(orgId);
  return {
    firestore,
    orgId,
    organisationRef,
    getCollection: ({ name, schema }) =>
      organisationRef.collection(name).withConverter(createConverter(schema)),
    getSubcollection: ({ parentName, name, schema }, parentId) =>
      organisationRef
        .collection(`${parentName}/${parentId}/${name}`)
        .withConverter(createConverter(schema)),
  };
}
