import * as z from 'zod';

export const FUNCTIONS_REGION = 'europe-west2';

/** The contract of a callable function, shared by the app and the server. */
export interface CallableDefinition<Input extends z.ZodType, Output extends z.ZodType> {
  /** The name under which `functions/src/index.ts` exports the function. */
  name: string;
  /** Its output must be valid input: a form parses the values, and the server parses them again. */
  inputSchema: Input;
  outputSchema: Output;
  /** Applies to both the request and the function. Defaults to `DEFAULT_TIMEOUT_SECONDS`. */
  timeoutSeconds?: number;
}

export const DEFAULT_TIMEOUT_SECONDS = 60;

export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  definition: CallableDefinition<Input, Output>,
): CallableDefinition<Input, Output> {
  return definition;
}

/** The output of a callable that returns nothing. The protocol encodes `undefined` as null. */
export const emptyOutputSchema = z.preprocess(() => undefined, z.void());

/** The `details` of an HttpsError that the app shows to the user. */
export const refusalDetailsSchema = z.object({
  userMessage: z.string(),
  /** The input field that caused the refusal. */
  field: z.string().nullish(),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;
