import { getApps, initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulators';

/** Returns the default Admin SDK app's Firestore, on the emulator. Security rules do not apply. */
export function getAdminFirestore(): Firestore {
  // The Admin SDK reads both settings only from the environment.
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  if (getApps().length === 0) initializeApp({ projectId: EMULATOR_PROJECT_ID });
  return getFirestore();
}
