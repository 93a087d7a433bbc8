import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityProvider } from '../identityProvider';

interface GoogleClientIds {
  /** The audience of the ID token, which Firebase verifies. */
  webClientId: string;
  iosClientId: string;
}

export function createNativeIdentityProvider(clientIds: GoogleClientIds): IdentityProvider {
  GoogleSignin.configure(clientIds);

  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;

      const { idToken } = response.data;
      if (!idToken) {
        throw new Error(`Google returned no ID token for webClientId ${clientIds.webClientId}`);
      }
      return idToken;
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
