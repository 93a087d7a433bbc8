import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { appConfigSchema, parseEnvironment, releaseEnvironmentSchema } from '../environment';

const VARIABLES = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
};

it('returns trimmed values', () => {
  const config = parseEnvironment(appConfigSchema, { ...VARIABLES, FIREBASE_API_KEY: ' key ' });

  expect(config).toEqual(VARIABLES);
});

it('names each missing or blank variable once', () => {
  const variables = { ...VARIABLES, FIREBASE_API_KEY: undefined, GOOGLE_IOS_CLIENT_ID: ' ' };

  expect(() => parseEnvironment(appConfigSchema, variables)).toThrow(
    ':\n  FIREBASE_API_KEY is not set\n  GOOGLE_IOS_CLIENT_ID is not set\nSet them',
  );
});

it('rejects a reversed client id', () => {
  const variables = { ...VARIABLES, GOOGLE_IOS_CLIENT_ID: 'com.googleusercontent.apps.ios' };

  expect(() => parseEnvironment(appConfigSchema, variables)).toThrow(
    'GOOGLE_IOS_CLIENT_ID must end with',
  );
});

it('has the same variables as .env.example', () => {
  const exampleVariables = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(Object.keys(exampleVariables).sort()).toEqual(
    Object.keys(releaseEnvironmentSchema.shape).sort(),
  );
});
