import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { mergePermissions } from './androidPermissions';
import { NODE_MODULES_DIRECTORY, PLACEHOLDER_ENVIRONMENT } from './prebuild';

const { Manifest } = AndroidConfig;

/** Excludes those of Maven dependencies, whose manifests only a Gradle build downloads. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  // expo-screen-capture registers a screenshot callback at launch, which requires this permission.
  'DETECT_SCREEN_CAPTURE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // Restores scheduled reminders and background tasks after a restart.
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

function readLibraryManifests(): Promise<AndroidConfig.Manifest.AndroidManifest[]> {
  const manifestPaths = globSync('{*,@*/*}/android/src/main/AndroidManifest*.xml', {
    cwd: NODE_MODULES_DIRECTORY,
  });
  return Promise.all(
    manifestPaths.map((manifestPath) =>
      Manifest.readAndroidManifestAsync(path.join(NODE_MODULES_DIRECTORY, manifestPath)),
    ),
  );
}

/** Throws an AssertionError if the manifest generated in `projectDirectory` is not fit for release. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const manifests = [appManifest, ...(await readLibraryManifests())];
  const getMetaData = (name: string) => Manifest.getMainApplicationMetaDataValue(appManifest, name);

  assert.deepEqual(
    {
      permissions: mergePermissions(
        manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []),
      ),
      allowBackup: Manifest.getMainApplicationOrThrow(appManifest).$['android:allowBackup'],
      mapsApiKey: getMetaData('com.google.android.geo.API_KEY'),
      isMonitoringTool: getMetaData('isMonitoringTool'),
      updatesEnabled: getMetaData('expo.modules.updates.ENABLED'),
      urlSchemes: AndroidConfig.Scheme.getSchemesFromManifest(appManifest),
    },
    {
      permissions: EXPECTED_PERMISSIONS,
      allowBackup: 'false',
      mapsApiKey: PLACEHOLDER_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY,
      isMonitoringTool: 'enterprise_management',
      updatesEnabled: 'false',
      urlSchemes: ['homeround'],
    },
  );
}
