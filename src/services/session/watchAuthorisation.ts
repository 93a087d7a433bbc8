import { noop } from 'es-toolkit/function/noop';
import { onAuthStateChanged, type User } from 'firebase/auth';
import type { DocumentReference } from 'firebase/firestore';

import { isSessionRevoked, type Membership } from '@/src/domain/staff/membership';
import type { Staff } from '@/src/domain/staff/staff';
import type { FirebaseServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../combineSubscriptions';
import { readServerDocument } from '../firestore/commitTransaction';
import { getMembershipRef } from '../firestore/database';
import { listenToServerDocument } from '../firestore/listenToServerDocument';
import { listenWithRetry } from '../firestore/listenWithRetry';

/** `expired` means that the credentials are missing or revoked; the account may still be active. */
export type AuthorisationLoss = 'not_enabled' | 'expired';

/** Calls `onLoss` when the server says that this phone may no longer act as the owner of `staffRef`. */
export function watchAuthorisation(
  { auth, firestore }: FirebaseServices,
  staffRef: DocumentReference<Staff>,
  onLoss: (loss: AuthorisationLoss) => void,
): Unsubscribe {
  let unsubscribeFromMembership: Unsubscribe | undefined;

  async function checkMembership(user: User, membership: Membership | null): Promise<void> {
    if (!membership?.active || membership.staffId !== staffRef.id) {
      onLoss('not_enabled');
      return;
    }
    const { claims } = await user.getIdTokenResult();
    if (isSessionRevoked(membership, Number(claims.auth_time))) onLoss('expired');
  }

  function watchMembership(user: User): Unsubscribe {
    const membershipRef = getMembershipRef(firestore, user.uid);

    function handleMembership(membership: Membership | null = null): void {
      checkMembership(user, membership).catch(() => {
        // A token refresh failed. If the token was revoked, the SDK reports a null user.
      });
    }

    return combineSubscriptions(
      listenWithRetry((onError) =>
        listenToServerDocument(membershipRef, handleMembership, onError),
      ),
      // The SDK withholds the changed membership until the stream is next marked consistent, which
      // may not happen once its other listeners are denied. A denial is reported at once.
      listenWithRetry((onError) =>
        listenToServerDocument(staffRef, noop, () => {
          onError();
          // If this read fails, the next denial repeats it.
          readServerDocument(membershipRef).then(handleMembership, noop);
        }),
      ),
    );
  }

  const unsubscribeFromAuth = onAuthStateChanged(auth, (user) => {
    unsubscribeFromMembership?.();
    if (user) unsubscribeFromMembership = watchMembership(user);
    else onLoss('expired');
  });

  return () => {
    unsubscribeFromAuth();
    unsubscribeFromMembership?.();
  };
}
