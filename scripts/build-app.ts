import { execFileSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import { findBundleProblems, formatBundleSize, type Bundle } from './build/bundleChecks';
import { PROJECT_DIRECTORY } from './projectDirectory';
import { reportFailure } from './reportFailure';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const MAX_APP_MEGABYTES = 8;
/** Every function parses the whole bundle at each cold start. */
const MAX_FUNCTIONS_MEGABYTES = 4;

const exportMetadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function exportAppBundles(): Promise<Bundle[]> {
  runCommand('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

  const metadata = exportMetadataSchema.parse(
    await readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')),
  );
  return Promise.all(
    Object.entries(metadata.fileMetadata).map(async ([platform, { bundle }]) => {
      const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
      return {
        name: platform,
        sizeBytes: (await stat(bundlePath)).size,
        maxMegabytes: MAX_APP_MEGABYTES,
        modulePaths: sourceMapSchema.parse(await readJson(`${bundlePath}.map`)).sources,
      };
    }),
  );
}

async function buildFunctionsBundle(): Promise<Bundle> {
  runCommand('npm', ['run', 'build', '--workspace', 'functions']);

  const { size } = await stat(path.join(PROJECT_DIRECTORY, 'functions/lib/index.js'));
  return { name: 'functions', sizeBytes: size, maxMegabytes: MAX_FUNCTIONS_MEGABYTES };
}

async function buildApp(): Promise<void> {
  const bundles = [...(await exportAppBundles()), await buildFunctionsBundle()];
  console.log(bundles.map(formatBundleSize).join('\n'));

  const problems = bundles.flatMap(findBundleProblems);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

buildApp().catch(reportFailure);
