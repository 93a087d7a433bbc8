import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/src/domain/schema/callable';

import type { SecureStore } from '../secureStore';
import type { FirebaseServices } from '../services';

/** Initialises Firebase, and persists the signed-in user's tokens in `secureStore`. */
export function createNativeFirebase(
  options: FirebaseOptions,
  secureStore: SecureStore,
): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(secureStore) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
