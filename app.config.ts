// Expo compiles only this file; the hook compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { pick } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';

import { withEnvironmentCheck } from './plugins/withEnvironmentCheck';
import { withMonitoringToolFlag } from './plugins/withMonitoringToolFlag';
import { appConfigSchema } from './src/config/environment';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_IDENTIFIER = 'uk.homeround.app';
const BRAND_COLOR = '#3337A0';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const LOCATION_USAGE_TEXT =
  'Homeround uses your location to check that you have arrived at a visit. During a shift or a ' +
  'visit it also shares your location with your managers, so that they can find you if you need help.';
const FACE_ID_USAGE_TEXT =
  'Homeround uses Face ID to unlock the app, so that only you can see your clients’ records.';

/** The plugin throws without an `iosUrlScheme`, so it is omitted if `iosClientId` is not set. */
function getGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
  const clientId = appConfigSchema.shape.GOOGLE_IOS_CLIENT_ID.safeParse(iosClientId);
  if (!clientId.success) return [];

  const iosUrlScheme = clientId.data.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function getPlugins(): Plugins {
  return [
    'expo-router',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE_TEXT,
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE_TEXT,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        // A foreground service needs no ACCESS_BACKGROUND_LOCATION permission.
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE_TEXT }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE_TEXT }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    ...getGoogleSignInPlugins(process.env.GOOGLE_IOS_CLIENT_ID),
  ];
}

/** Returns the app's configuration without the check that the release variables are set. */
export function createExpoConfig(): ExpoConfig {
  return withMonitoringToolFlag({
    name: 'Homeround',
    slug: 'homeround',
    scheme: 'homeround',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber: '1',
      infoPlist: { CFBundleDevelopmentRegion: 'en-GB' },
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: BRAND_COLOR,
      },
      // The project template and libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: getPlugins(),
    extra: pick(process.env, appConfigSchema.keyof().options),
  });
}

export default withEnvironmentCheck(createExpoConfig());
