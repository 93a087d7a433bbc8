import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/src/domain/schema/callable';
import type { FirebaseServices } from '@/src/platform/services';

import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  type EmulatorPorts,
} from './emulators';

interface EmulatorConnectionOptions {
  /** Must be unique in the process: each Firebase app has its own user and cache. */
  appName: string;
  host?: string;
  /** Overrides ports of firebase.json, for example with those of a proxy. */
  ports?: Partial<EmulatorPorts>;
  persistence?: Persistence;
}

/** Creates a Firebase app on the emulators. Release it with `deleteApp(services.auth.app)`. */
export function connectToEmulators({
  appName,
  host = EMULATOR_HOST,
  ports: portOverrides,
  persistence = inMemoryPersistence,
}: EmulatorConnectionOptions): FirebaseServices {
  const ports = { ...EMULATOR_PORTS, ...portOverrides };
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });

  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);

  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, host, ports.functions);

  return { auth, firestore, functions };
}
