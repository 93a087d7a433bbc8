import { openSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/projectDirectory';

import { noop } from 'es-toolkit';

import { isPortListening } from './ports';
import { type Supervisor, waitUntilReady } from './supervisor';

const EXPO_HOST = 'localhost';
const EXPO_PORT = 8081;
const LOG_PATH = path.join(PROJECT_DIRECTORY, 'expo.log');
const START_ARGS = ['start', 'dev', '--port', String(EXPO_PORT)];
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

export const PREVIEW_URL = `http://${EXPO_HOST}:${EXPO_PORT}`;

export function isExpoListening(): Promise<boolean> {
  return isPortListening(EXPO_HOST, EXPO_PORT);
}

/** Requests the preview's bundle, so that the first page load does not wait for Metro. */
export async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} loads no Metro bundle`);

  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro returned status ${response.status}: ${body}`);
}

/** Starts Expo on this terminal. It listens on loopback unless `isLanEnabled` is true. */
export async function startExpo(
  supervisor: Supervisor,
  { isLanEnabled = false } = {},
): Promise<void> {
  const args = [...START_ARGS, isLanEnabled ? '--lan' : '--localhost'];
  supervisor.startProcess('expo', args, { env: EXPO_ENV });
  await waitUntilReady('Expo', isExpoListening);
  await buildPreviewBundle();
}

/** Starts Expo without file watching, with its output in a log file. */
export async function startExpoForTests(supervisor: Supervisor): Promise<void> {
  console.log(`Starting Expo (log: ${path.basename(LOG_PATH)})`);
  const logFile = openSync(LOG_PATH, 'w');
  supervisor.startProcess('expo', [...START_ARGS, '--localhost'], {
    env: { ...EXPO_ENV, CI: '1' },
    stdio: ['ignore', logFile, logFile],
  });
  await waitUntilReady('Expo', isExpoListening);
  // Runs beside the earlier test layers. Playwright's set-up waits for it and reports a failure.
  buildPreviewBundle().catch(noop);
}
