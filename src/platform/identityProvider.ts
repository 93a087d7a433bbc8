export interface IdentityProvider {
  /** Runs Google's sign-in flow. Returns its ID token, or null if the user cancels. */
  requestIdToken(): Promise<string | null>;
  /** Clears the selected account, so that the next `requestIdToken` shows the account chooser. */
  signOut(): Promise<void>;
}
