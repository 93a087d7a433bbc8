import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as esbuild from 'esbuild';

import { townDataPlugin } from './src/geocoding/townDataPlugin';

/** The emulator restarts every function when a file is written, so identical output is skipped. */
const writeChangedFilesPlugin: esbuild.Plugin = {
  name: 'write-changed-files',
  setup(build) {
    build.onEnd(({ outputFiles = [] }) => {
      for (const file of outputFiles) {
        if (existsSync(file.path) && readFileSync(file.path).equals(file.contents)) continue;
        mkdirSync(path.dirname(file.path), { recursive: true });
        writeFileSync(file.path, file.contents);
      }
    });
  },
};

const buildOptions: esbuild.BuildOptions = {
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node24',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'warning',
  write: false,
  plugins: [townDataPlugin, writeChangedFilesPlugin],
};

async function buildFunctions(): Promise<void> {
  const { values } = parseArgs({ options: { watch: { type: 'boolean' } } });
  if (values.watch) {
    const context = await esbuild.context(buildOptions);
    await context.watch();
  } else {
    await esbuild.build(buildOptions);
  }
}

void buildFunctions();
