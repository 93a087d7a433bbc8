import { parseArgs } from 'node:util';

import { DEMO_LOGINS } from '@/dev/demo/logins';
import { startPositionRefresh } from '@/dev/demo/safety';
import { seedDemoAgency } from '@/dev/demo/seedDemoAgency';
import {
  areEmulatorsListening,
  buildFunctions,
  startEmulators,
  watchFunctions,
} from '@/dev/servers/emulatorServer';
import { isExpoListening, PREVIEW_URL, startExpo } from '@/dev/servers/expoServer';
import { assertEmulatorPrerequisites } from '@/dev/servers/prerequisites';
import { startScheduler } from '@/dev/servers/scheduler';
import { superviseProcesses, type Supervisor } from '@/dev/servers/supervisor';

interface DevOptions {
  isEmpty: boolean;
  isLanEnabled: boolean;
}

function parseOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      empty: { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
    },
  });
  return { isEmpty: values.empty, isLanEnabled: values.lan };
}

async function assertPortsAreFree(): Promise<void> {
  if (await areEmulatorsListening()) {
    throw new Error('The Firebase emulators are already running. Stop them and try again.');
  }
  if (await isExpoListening()) {
    throw new Error(`Another server is listening at ${PREVIEW_URL}. Stop it and try again.`);
  }
}

async function startBackend(supervisor: Supervisor, options: DevOptions): Promise<void> {
  await startEmulators(supervisor, options);
  watchFunctions(supervisor);
  if (!options.isEmpty) startPositionRefresh(await seedDemoAgency());
  startScheduler();
}

function printInstructions({ isEmpty, isLanEnabled }: DevOptions): void {
  console.log(`\nHomeround is running at ${PREVIEW_URL}\n`);
  if (isEmpty) {
    console.log('There is no organisation yet. Create one with `npm run org:create`.');
  } else {
    console.log('Test logins (each browser tab is a separate phone):');
    const emailWidth = Math.max(...DEMO_LOGINS.map(({ email }) => email.length));
    for (const { email, name, description } of DEMO_LOGINS) {
      console.log(`  ${email.padEnd(emailWidth)}  ${name}: ${description}`);
    }
  }
  console.log(
    isLanEnabled
      ? '\nAnyone on this network can read and change the data in the emulators.'
      : '\nTo use a phone on this network, run `npm run dev -- --lan`.',
  );
  console.log('Press Ctrl-C to stop.\n');
}

void superviseProcesses(async (supervisor) => {
  const options = parseOptions();
  assertEmulatorPrerequisites();
  await assertPortsAreFree();
  buildFunctions();
  await Promise.all([startBackend(supervisor, options), startExpo(supervisor, options)]);
  printInstructions(options);
});
