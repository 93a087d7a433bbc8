import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native-config/checkAndroidProject';
import { checkIosProject } from './native-config/checkIosProject';
import { PLACEHOLDER_ENVIRONMENT, copyPrebuildInputs, runPrebuild } from './native-config/prebuild';
import { reportFailure } from './reportFailure';

async function checkNativeConfig(): Promise<void> {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'homeround-prebuild-'));
  try {
    await copyPrebuildInputs(projectDirectory);
    await runPrebuild(projectDirectory, PLACEHOLDER_ENVIRONMENT);
    await checkAndroidProject(projectDirectory);
    await checkIosProject(projectDirectory);
    await assert.rejects(
      runPrebuild(projectDirectory, { ...PLACEHOLDER_ENVIRONMENT, GOOGLE_MAPS_IOS_API_KEY: '' }),
      /GOOGLE_MAPS_IOS_API_KEY is not set/,
    );
  } finally {
    await rm(projectDirectory, { recursive: true });
  }
  console.log(
    'AndroidManifest.xml and Info.plist are as expected, and a missing key fails prebuild.',
  );
}

checkNativeConfig().catch(reportFailure);
