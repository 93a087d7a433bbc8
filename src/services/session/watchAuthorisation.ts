import { onAuthStateChanged, type User } from 'firebase/auth';

import { isSessionRevoked, type Membership } from '@/src/domain/staff/membership';
import type { FirebaseServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { getMembershipRef } from '../firestore/database';
import { listenToServerDocument } from '../firestore/listenToServerDocument';
import { listenWithRetry } from '../firestore/listenWithRetry';

/** `expired` means that the credentials are gone or were revoked; the account may be fine. */
export type AuthorisationLoss = 'not_enabled' | 'expired';

/** Calls `onLoss` when the server says that this phone may no longer act as `staffId`. */
export function watchAuthorisation(
  { auth, firestore }: FirebaseServices,
  staffId: string,
  onLoss: (loss: AuthorisationLoss) => void,
): Unsubscribe {
  let unsubscribeFromMembership: Unsubscribe | undefined;

  async function checkMembership(user: User, membership: Membership | null): Promise<void> {
    if (!membership?.active || membership.staffId !== staffId) {
      onLoss('not_enabled');
      return;
    }
    const { claims } = await user.getIdTokenResult();
    if (isSessionRevoked(membership, Number(claims.auth_time))) onLoss('expired');
  }

  const unsubscribeFromAuth = onAuthStateChanged(auth, (user) => {
    unsubscribeFromMembership?.();
    if (!user) {
      onLoss('expired');
      return;
    }
    unsubscribeFromMembership = listenWithRetry((onError) =>
      listenToServerDocument(
        getMembershipRef(firestore, user.uid),
        (membership) => {
          checkMembership(user, membership).catch(() => {
            // A token refresh failed. If the token was revoked, the SDK reports a null user.
          });
        },
        onError,
      ),
    );
  });

  return () => {
    unsubscribeFromAuth();
    unsubscribeFromMembership?.();
  };
}
