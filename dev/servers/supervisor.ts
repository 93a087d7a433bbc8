import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { PROJECT_DIRECTORY } from '@/scripts/projectDirectory';

const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 300_000;
const INTERRUPTED_EXIT_CODE = 130;

interface ProcessOptions {
  env?: Record<string, string>;
  stdio?: StdioOptions;
}

export interface Supervisor {
  /** Starts a child process. When any child exits, the others are stopped and the script ends. */
  startProcess(command: string, args: string[], options?: ProcessOptions): void;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function stopProcessGroup(child: ChildProcess): Promise<void> {
  if (child.pid === undefined || !isRunning(child)) return;
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
}

/**
 * Runs `start`, then waits until a child exits, `start` rejects or a signal arrives. Stops every
 * child and exits with the code of that first event.
 */
export async function superviseProcesses(
  start: (supervisor: Supervisor) => Promise<void>,
): Promise<never> {
  const children: ChildProcess[] = [];
  const firstExit = Promise.withResolvers<number>();
  let isStopping = false;

  function reportFailure(error: unknown): void {
    console.error(error instanceof Error ? error.message : error);
    firstExit.resolve(1);
  }

  function startProcess(command: string, args: string[], options: ProcessOptions = {}): void {
    if (isStopping) return;
    const child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...options.env },
      stdio: options.stdio ?? 'inherit',
      // Keeps the terminal's SIGINT from the child. After a second one, the Firebase CLI exits
      // without stopping the Firestore emulator.
      detached: true,
    });
    children.push(child);
    child.on('error', reportFailure);
    child.on('exit', (code, signal) => {
      if (!isStopping && code !== 0)
        console.error(`${command} exited with ${String(code ?? signal)}`);
      firstExit.resolve(code ?? 1);
    });
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => firstExit.resolve(INTERRUPTED_EXIT_CODE));
  }
  start({ startProcess }).catch(reportFailure);

  const exitCode = await firstExit.promise;
  isStopping = true;
  await Promise.all(children.map(stopProcessGroup));
  process.exit(exitCode);
}

export async function waitUntilReady(
  serverName: string,
  isReady: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady())) {
    if (Date.now() > deadline) {
      throw new Error(`${serverName} did not start within ${START_TIMEOUT_MS / 1000} s`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
