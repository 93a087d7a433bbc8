import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const MINIMUM_NODE_VERSION = 24;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, command))
    .find((filePath) => existsSync(filePath));
}

/** Throws an error that lists each missing prerequisite of the emulators, and where to get it. */
export function assertEmulatorPrerequisites(): void {
  const problems: string[] = [];
  if (Number.parseInt(process.versions.node, 10) < MINIMUM_NODE_VERSION) {
    problems.push(
      `Node.js ${MINIMUM_NODE_VERSION} or later is required, found ${process.version}. See https://nodejs.org.`,
    );
  }
  // macOS has a `java` command on PATH even when no runtime is installed, so it must be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    problems.push('Java was not found. The Firestore emulator needs it. See https://adoptium.net.');
  }
  if (!findExecutable('firebase')) {
    problems.push(
      'The Firebase CLI was not found on PATH. See https://firebase.google.com/docs/cli.',
    );
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}
