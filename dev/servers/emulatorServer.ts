import { execFileSync } from 'node:child_process';
import { openSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { toMerged } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '@/scripts/projectDirectory';

import firebaseConfig from '../../firebase.json';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators';
import { isPortListening } from './ports';
import { type Supervisor, waitUntilReady } from './supervisor';

const LOG_PATH = path.join(PROJECT_DIRECTORY, 'emulators.log');
const LAN_CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'firebase.lan.json');
const EMULATOR_NAMES = ['auth', 'firestore', 'functions'] as const;

const EMULATOR_ENV = {
  // The next two stop requests that stall without an internet connection.
  METADATA_SERVER_DETECTION: 'none',
  npm_config_offline: 'true',
  NODE_COMPILE_CACHE: path.join(PROJECT_DIRECTORY, '.cache/node-compile'),
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

const EMULATOR_PROFILES = {
  development: {
    // Runs every function in one process, one call at a time, so there is a single cold start.
    args: ['--inspect-functions'],
    // On a short run, Java's optimising compiler uses more CPU time than it saves.
    env: { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC' },
  },
  benchmark: {
    args: [],
    // As in production, calls run concurrently in separate processes. With the default of 50
    // calls, one batch of writes causes 50 cold starts.
    env: { FUNCTIONS_EMULATOR_PARALLEL: '4' },
  },
};

export interface EmulatorOptions {
  profile?: keyof typeof EMULATOR_PROFILES;
  /** Listens on every interface instead of loopback. */
  isLanEnabled?: boolean;
}

export async function areEmulatorsListening(): Promise<boolean> {
  const results = await Promise.all(
    EMULATOR_NAMES.map((name) => isPortListening(EMULATOR_HOST, EMULATOR_PORTS[name])),
  );
  return results.every(Boolean);
}

export function buildFunctions(): void {
  execFileSync('tsx', ['functions/build.ts'], { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

export function watchFunctions(supervisor: Supervisor): void {
  supervisor.startProcess('tsx', ['functions/build.ts', '--watch'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** The CLI takes the listening address only from a configuration file. Returns that file's path. */
function writeLanConfig(): string {
  const emulators = Object.fromEntries(EMULATOR_NAMES.map((name) => [name, { host: '0.0.0.0' }]));
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(toMerged(firebaseConfig, { emulators })));
  return LAN_CONFIG_PATH;
}

/** Reads the log, because the ports open before the functions are loaded. */
async function areEmulatorsReady(): Promise<boolean> {
  const log = await readFile(LOG_PATH, 'utf8');
  if (/Failed to load function definition|^Error:/m.test(log)) {
    throw new Error(`The Firebase emulators failed to start:\n${log}`);
  }
  return log.includes('All emulators ready');
}

export async function startEmulators(
  supervisor: Supervisor,
  { profile = 'development', isLanEnabled = false }: EmulatorOptions,
): Promise<void> {
  console.log(`Starting the Firebase emulators (log: ${path.basename(LOG_PATH)})`);

  const args = [
    'emulators:start',
    '--only',
    EMULATOR_NAMES.join(','),
    '--project',
    EMULATOR_PROJECT_ID,
    ...EMULATOR_PROFILES[profile].args,
  ];
  if (isLanEnabled) args.push('--config', writeLanConfig());
  const logFile = openSync(LOG_PATH, 'w');
  supervisor.startProcess('firebase', args, {
    env: { ...EMULATOR_ENV, ...EMULATOR_PROFILES[profile].env },
    stdio: ['ignore', logFile, logFile],
  });
  await waitUntilReady('The Firebase emulators', areEmulatorsReady);
}
