import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig, type InfoPlist } from 'expo/config-plugins';

import { PLACEHOLDER_ENVIRONMENT } from './prebuild';

/** Throws an AssertionError if the iOS project generated in `projectDirectory` is not fit for release. */
export async function checkIosProject(projectDirectory: string): Promise<void> {
  const readTargetFile = (fileName: string) =>
    readFile(path.join(projectDirectory, 'ios/Homeround', fileName), 'utf8');
  const infoPlist = plist.parse(await readTargetFile('Info.plist')) as InfoPlist;
  const appDelegate = await readTargetFile('AppDelegate.swift');
  const entitlements = await readTargetFile('Homeround.entitlements');
  const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));

  assert.deepEqual(
    {
      usageKeys: usageKeys.toSorted(),
      keysWithDefaultText: usageKeys.filter(
        (key) => !JSON.stringify(infoPlist[key]).includes('Homeround uses'),
      ),
      backgroundModes: infoPlist.UIBackgroundModes,
      interfaceStyle: infoPlist.UIUserInterfaceStyle,
      urlSchemes: IOSConfig.Scheme.getSchemesFromPlist(infoPlist).toSorted(),
      mapsApiKey: /GMSServices\.provideAPIKey\("(.*)"\)/.exec(appDelegate)?.[1],
      hasPushEntitlement: entitlements.includes('aps-environment'),
    },
    {
      usageKeys: [
        'NSFaceIDUsageDescription',
        'NSLocationAlwaysAndWhenInUseUsageDescription',
        'NSLocationWhenInUseUsageDescription',
      ],
      keysWithDefaultText: [],
      // Added by expo-task-manager, expo-location and expo-background-task respectively.
      backgroundModes: ['fetch', 'location', 'processing'],
      interfaceStyle: 'Automatic',
      urlSchemes: ['com.googleusercontent.apps.placeholder-ios', 'homeround', 'uk.homeround.app'],
      mapsApiKey: PLACEHOLDER_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY,
      hasPushEntitlement: false,
    },
  );
}
