import { withDangerousMod, type ConfigPlugin, type Mod } from 'expo/config-plugins';

import { parseEnvironment, releaseEnvironmentSchema } from '../src/config/environment';

const checkEnvironment: Mod<unknown> = (config) => {
  parseEnvironment(releaseEnvironmentSchema, process.env);
  return config;
};

/**
 * Fails `expo prebuild` if a release variable is missing or invalid. Mods do not run for
 * `expo start` or `expo export`, so those commands need no variables.
 */
export const withEnvironmentCheck: ConfigPlugin = (config) => {
  const androidCheckedConfig = withDangerousMod(config, ['android', checkEnvironment]);
  return withDangerousMod(androidCheckedConfig, ['ios', checkEnvironment]);
};
