// Expo compiles only this file; the hook compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { pick } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';

import { createExpoConfig } from '../app.config';

// This project is only served, never compiled, so it takes none of the native build settings.
const config: ExpoConfig = {
  ...pick(createExpoConfig(), [
    'name',
    'slug',
    'scheme',
    'version',
    'orientation',
    'userInterfaceStyle',
  ]),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
