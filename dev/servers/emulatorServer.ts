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
  // The emulator starts a process for each concurrent call of each function. With the default of
  // 50 calls, one batch of writes causes 50 cold starts. `--inspect-functions` would use a single
  // process, but under load it can deliver a call to the wrong function.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  NODE_COMPILE_CACHE: path.join(PROJECT_DIRECTORY, '.cache/node-compile'),
  NODE_OPTIONS: `--require "${path.join(__dirname, 'flushCompileCache.js')}"`,
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** On a short run, Java's optimising compiler uses more CPU time than it saves. */
const SHORT_RUN_ENV = { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC' };

export interface EmulatorOptions {
  isBenchmark?: boolean;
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
  { isBenchmark = false, isLanEnabled = false }: EmulatorOptions,
): Promise<void> {
  console.log(`Starting the Firebase emulators (log: ${path.basename(LOG_PATH)})`);

  const args = [
    'emulators:start',
    '--only',
    EMULATOR_NAMES.join(','),
    '--project',
    EMULATOR_PROJECT_ID,
  ];
  if (isLanEnabled) args.push('--config', writeLanConfig());
  const logFile = openSync(LOG_PATH, 'w');
  supervisor.startProcess('firebase', args, {
    env: isBenchmark ? EMULATOR_ENV : { ...EMULATOR_ENV, ...SHORT_RUN_ENV },
    stdio: ['ignore', logFile, logFile],
  });
  await waitUntilReady('The Firebase emulators', areEmulatorsReady);
}
