import type { IdentityProvider } from '@/src/platform/identityProvider';

/** Returns the e-mail address to sign in with, or null if the user cancels. */
export type ChooseEmail = () => Promise<string | null>;

export interface FakeIdentityProvider extends IdentityProvider {
  /** Replaces `chooseEmail` with a fixed result. Null means that the user cancels. */
  setEmail(email: string | null): void;
  /** While `error` is not null, `requestIdToken` rejects with it. */
  setError(error: Error | null): void;
}

/** Returns an unsigned Google ID token, which only the Auth emulator accepts. */
export function buildGoogleIdToken(email: string, isEmailVerified = true): string {
  return JSON.stringify({ sub: email.toLowerCase(), email, email_verified: isEmailVerified });
}

export function createFakeIdentityProvider(
  chooseEmail: ChooseEmail = async () => null,
): FakeIdentityProvider {
  let getEmail = chooseEmail;
  let requestError: Error | null = null;

  return {
    async requestIdToken() {
      if (requestError) throw requestError;
      const email = await getEmail();
      return email === null ? null : buildGoogleIdToken(email);
    },
    signOut: () => Promise.resolve(),
    setEmail(email) {
      getEmail = async () => email;
    },
    setError(error) {
      requestError = error;
    },
  };
}
