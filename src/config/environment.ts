import * as z from 'zod';

const NOT_SET_MESSAGE = 'is not set';

const variableSchema = z
  .string(NOT_SET_MESSAGE)
  .trim()
  .min(1, { error: NOT_SET_MESSAGE, abort: true });

const clientIdSchema = variableSchema.endsWith(
  '.apps.googleusercontent.com',
  'must end with .apps.googleusercontent.com',
);

/** The variables that the running app reads. */
export const appConfigSchema = z.object({
  FIREBASE_API_KEY: variableSchema,
  FIREBASE_PROJECT_ID: variableSchema,
  FIREBASE_APP_ID: variableSchema,
  GOOGLE_WEB_CLIENT_ID: clientIdSchema,
  GOOGLE_IOS_CLIENT_ID: clientIdSchema,
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** The variables that a native build requires. */
export const releaseEnvironmentSchema = appConfigSchema.extend({
  GOOGLE_MAPS_ANDROID_API_KEY: variableSchema,
  GOOGLE_MAPS_IOS_API_KEY: variableSchema,
});
export type ReleaseEnvironment = z.infer<typeof releaseEnvironmentSchema>;

/** Parses `variables` with `schema`. Throws one error that names every missing or invalid variable. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  variables: Record<string, unknown>,
): Output {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(
    ['Invalid configuration:', ...problems, 'Set them in .env; see .env.example.'].join('\n'),
  );
}
