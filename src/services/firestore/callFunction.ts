import { httpsCallable, type Functions } from 'firebase/functions';
import type * as z from 'zod';

import { DEFAULT_TIMEOUT_SECONDS, type CallableDefinition } from '@/src/domain/schema/callable';

import { getErrorCode } from './errors';

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  functions: Functions,
  definition: CallableDefinition<Input, Output>,
  input: z.output<Input>,
): Promise<z.output<Output>> {
  const { name, outputSchema, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS } = definition;
  const sendRequest = httpsCallable(functions, name, { timeout: timeoutSeconds * 1000 });

  const response = await sendRequest(input).catch((error: unknown) => {
    // The SDK sends the request without a token if refreshing the token fails.
    if (getErrorCode(error) === 'functions/unauthenticated') return sendRequest(input);
    throw error;
  });
  return outputSchema.parse(response.data);
}
