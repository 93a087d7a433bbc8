import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import type * as z from 'zod';

import {
  DEFAULT_DRIVING_SPEED_KMH,
  organisationDetailsSchema,
} from '@/src/domain/organisation/organisation';
import { getNextRevision } from '@/src/domain/schema/revision';
import type { Profile } from '@/src/domain/staff/profile';
import { createInvitedStaff, staffDetailsSchema } from '@/src/domain/staff/staffDetails';

import { createOrgDatabase } from '../shared/database';
import { buildActiveStaffQuery } from './activeStaffQuery';
import { writeStaff } from './writeStaff';

export const newOrganisationSchema = organisationDetailsSchema.extend({
  managerEmail: staffDetailsSchema.shape.email,
  managerName: staffDetailsSchema.shape.displayName,
});

/** Creates an organisation and the invitation of its first manager. */
export async function createOrganisation(
  firestore: Firestore,
  { managerEmail, managerName, ...details }: z.output<typeof newOrganisationSchema>,
  now: Date,
): Promise<Profile> {
  const database = createOrgDatabase(firestore, randomUUID());
  const organisation = {
    ...details,
    ...getNextRevision(undefined, null),
    id: database.orgId,
    drivingSpeedKmh: DEFAULT_DRIVING_SPEED_KMH,
  };
  const staff = createInvitedStaff(
    {
      id: randomUUID(),
      displayName: managerName,
      email: managerEmail,
      phone: null,
      role: 'manager',
      travelMode: 'car',
    },
    { orgId: organisation.id, managerId: null, now },
  );

  await firestore.runTransaction(async (transaction) => {
    const [existing] = (await transaction.get(buildActiveStaffQuery(firestore, managerEmail))).docs;
    if (existing) {
      throw new Error(
        `managerEmail already belongs to the active staff record ${existing.ref.path}`,
      );
    }
    transaction.create(database.organisationRef, organisation);
    writeStaff(transaction, database, staff);
  });
  return { organisation, staff };
}
