import { getFirestore, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { isSessionRevoked } from '@/src/domain/staff/membership';
import { CLAIM_INVITATION } from '@/src/domain/staff/profile';
import { STAFF, type Staff } from '@/src/domain/staff/staff';

import { createSignedInCallable, type Caller } from '../shared/callable';
import { createOrgDatabase, getMembershipRef, getOrganisations } from '../shared/database';
import { getEntities, requireEntity } from '../shared/snapshots';
import { buildActiveStaffQuery } from './activeStaffQuery';
import { linkAccount } from './linkAccount';

export const claimInvitation = createSignedInCallable(CLAIM_INVITATION, async (_input, caller) => {
  const firestore = getFirestore();

  const staff = await firestore.runTransaction(async (transaction) => {
    const membership = (await transaction.get(getMembershipRef(firestore, caller.uid))).data();
    if (membership && isSessionRevoked(membership, caller.token.auth_time)) return null;
    if (!membership?.active) return claimByEmail(transaction, firestore, caller);

    const staffCollection = createOrgDatabase(firestore, membership.orgId).getCollection(STAFF);
    return requireEntity(await transaction.get(staffCollection.doc(membership.staffId)));
  });
  if (!staff) return null;

  const organisation = requireEntity(await getOrganisations(firestore).doc(staff.orgId).get());
  return { staff, organisation };
});

async function claimByEmail(
  transaction: Transaction,
  firestore: Firestore,
  { uid, token }: Caller,
): Promise<Staff | null> {
  // Firebase signs in an identity whose address is unverified, so anyone could assert one.
  if (!token.email || !token.email_verified) return null;

  const candidates = getEntities(
    await transaction.get(buildActiveStaffQuery(firestore, token.email)),
  );
  const invitation = candidates.find((candidate) => candidate.authSubject === null);
  if (!invitation) return null;

  return linkAccount(transaction, firestore, uid, invitation);
}
