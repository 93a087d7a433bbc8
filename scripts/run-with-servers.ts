/**
 * Runs a command against the emulators and, with `--expo`, the Expo server. Servers that are
 * already listening are reused; the others are started first and stopped afterwards.
 */
import { parseArgs } from 'node:util';

import {
  areEmulatorsListening,
  buildFunctions,
  startEmulators,
  type EmulatorOptions,
} from '@/dev/servers/emulatorServer';
import { isExpoListening, startExpoForTests } from '@/dev/servers/expoServer';
import { assertEmulatorPrerequisites } from '@/dev/servers/prerequisites';
import { superviseProcesses, type Supervisor } from '@/dev/servers/supervisor';

async function ensureEmulators(supervisor: Supervisor, options: EmulatorOptions): Promise<void> {
  if (await areEmulatorsListening()) return;
  assertEmulatorPrerequisites();
  buildFunctions();
  await startEmulators(supervisor, options);
}

async function ensureExpo(supervisor: Supervisor): Promise<void> {
  if (await isExpoListening()) return;
  await startExpoForTests(supervisor);
}

void superviseProcesses(async (supervisor) => {
  const { values, positionals } = parseArgs({
    options: { expo: { type: 'boolean' }, benchmark: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [command, ...args] = positionals;
  if (!command)
    throw new Error('Usage: run-with-servers.ts [--expo] [--benchmark] -- <command> [argument...]');

  const startups = [ensureEmulators(supervisor, { isBenchmark: values.benchmark })];
  if (values.expo) startups.push(ensureExpo(supervisor));
  await Promise.all(startups);
  supervisor.startProcess(command, args);
});
