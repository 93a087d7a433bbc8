import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Adds the declaration that Google Play requires of an app that reports employees' positions. */
export const withMonitoringToolFlag: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'isMonitoringTool',
      'enterprise_management',
    );
    return manifestConfig;
  });
