import type { Firestore, Query } from 'firebase-admin/firestore';

import { STAFF, type Staff } from '@/src/domain/staff/staff';

import { createConverter } from '../shared/database';

const MAX_INVITATIONS = 10;

/** Finds the active staff records with `email` in any organisation, oldest invitation first. */
export function buildActiveStaffQuery(firestore: Firestore, email: string): Query<Staff> {
  return firestore
    .collectionGroup(STAFF.name)
    .withConverter(createConverter(STAFF.schema))
    .where('email', '==', email.toLowerCase())
    .where('active', '==', true)
    .orderBy('invitedAt')
    .limit(MAX_INVITATIONS);
}
