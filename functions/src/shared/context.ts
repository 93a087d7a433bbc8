import type { Firestore } from 'firebase-admin/firestore';

import type { Organisation } from '@/src/domain/organisation/organisation';

import { createOrgDatabase, type OrgDatabase } from './database';
import { requireEntity } from './snapshots';

/** The inputs of server work on one organisation. Tests pass their own `now`. */
export interface OrgContext {
  database: OrgDatabase;
  organisation: Organisation;
  now: Date;
}

export interface ManagerContext extends OrgContext {
  /** The staff id of the caller. */
  managerId: string;
}

export async function loadOrgContext(firestore: Firestore, orgId: string): Promise<OrgContext> {
  const database = createOrgDatabase(firestore, orgId);
  const organisation = requireEntity(await database.organisationRef.get());
  return { database, organisation, now: new Date() };
}
