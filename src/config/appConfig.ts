import Constants from 'expo-constants';

import { appConfigSchema, parseEnvironment, type AppConfig } from './environment';

/** Returns the variables that `app.config.ts` embedded in this build. Throws if any is invalid. */
export function readAppConfig(): AppConfig {
  return parseEnvironment(appConfigSchema, Constants.expoConfig?.extra ?? {});
}
