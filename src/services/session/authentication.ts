import { TimeoutError } from 'es-toolkit/error/TimeoutError';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { GoogleAuthProvider, signInWithCredential, signOut } from 'firebase/auth';

import { CLAIM_INVITATION, type Profile } from '@/src/domain/staff/profile';
import type { CoreServices } from '@/src/platform/services';

import { callFunction } from '../firestore/callFunction';
import { getErrorCode } from '../firestore/errors';

const SIGN_IN_TIMEOUT_MS = 30_000;

// The Functions SDK reports a failed request as `internal`.
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

export type SignInFailure = 'not_enabled' | 'unreachable' | 'refused';

export type AuthenticationResult =
  | { status: 'authenticated'; profile: Profile }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: SignInFailure };

/** Runs the provider's flow, signs in to Firebase and looks up the staff record. */
export async function authenticateUser(services: CoreServices): Promise<AuthenticationResult> {
  try {
    const idToken = await services.identityProvider.requestIdToken();
    if (idToken === null) return { status: 'cancelled' };

    const profile = await withTimeout(async () => {
      await signInWithCredential(services.auth, GoogleAuthProvider.credential(idToken));
      return callFunction(services.functions, CLAIM_INVITATION, {});
    }, SIGN_IN_TIMEOUT_MS);
    return profile
      ? { status: 'authenticated', profile }
      : { status: 'failed', failure: 'not_enabled' };
  } catch (error) {
    return { status: 'failed', failure: toSignInFailure(error) };
  }
}

/** Never rejects: the local session has already ended, whether or not the providers answer. */
export async function clearCredentials({ auth, identityProvider }: CoreServices): Promise<void> {
  await Promise.allSettled([signOut(auth), identityProvider.signOut()]);
}

function toSignInFailure(error: unknown): SignInFailure {
  const code = getErrorCode(error) ?? '';
  if (code === 'auth/user-disabled') return 'not_enabled';
  if (error instanceof TimeoutError || NETWORK_ERROR_CODES.includes(code)) return 'unreachable';
  return 'refused';
}
