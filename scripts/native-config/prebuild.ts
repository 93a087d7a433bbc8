import { execFile } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { ReleaseEnvironment } from '@/src/config/environment';

import { PROJECT_DIRECTORY } from '../projectDirectory';

export const NODE_MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

const PREBUILD_INPUT_PATHS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'plugins',
  'src/config',
];

export const PLACEHOLDER_ENVIRONMENT: ReleaseEnvironment = {
  FIREBASE_API_KEY: 'placeholder-firebase-key',
  FIREBASE_PROJECT_ID: 'placeholder-project',
  FIREBASE_APP_ID: 'placeholder-app',
  GOOGLE_WEB_CLIENT_ID: 'placeholder-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'placeholder-ios.apps.googleusercontent.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder-android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder-ios-maps-key',
};

/** Copies what `expo prebuild` reads, because it writes into the project and edits package.json. */
export async function copyPrebuildInputs(directory: string): Promise<void> {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    await cp(path.join(PROJECT_DIRECTORY, inputPath), path.join(directory, inputPath), {
      recursive: true,
    });
  }
  await symlink(NODE_MODULES_DIRECTORY, path.join(directory, 'node_modules'), 'junction');
}

/** Generates `android/` and `ios/` in `directory`. It needs neither SDK nor a network. */
export async function runPrebuild(
  directory: string,
  environment: ReleaseEnvironment,
): Promise<void> {
  await promisify(execFile)('expo', ['prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
