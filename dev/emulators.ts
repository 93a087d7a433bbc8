import firebaseConfig from '../firebase.json';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** The `demo-` prefix stops the Firebase CLI from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-homeround';

export const EMULATOR_HOST = '127.0.0.1';

export const EMULATOR_PORTS: EmulatorPorts = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};
