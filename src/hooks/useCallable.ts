import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type * as z from 'zod';

import { useServices } from '@/src/context/ServicesContext';
import { playErrorHaptic } from '@/src/design-system/haptics';
import type { CallableDefinition, RefusalDetails } from '@/src/domain/schema/callable';
import { callFunction } from '@/src/services/firestore/callFunction';
import { getRefusalDetails } from '@/src/services/firestore/errors';

import { useIsOnline } from './useSyncState';

const OFFLINE_FAILURE = { userMessage: 'You’re offline. Try again when you have a connection.' };
const UNKNOWN_FAILURE = {
  userMessage: 'That didn’t go through. Check your connection and try again.',
};

export type CallResult<Output> =
  { isSuccess: true; output: Output } | { isSuccess: false; failure: RefusalDetails };

interface CallableState<Input, Output> {
  /** Never rejects. */
  sendRequest: (input: Input) => Promise<CallResult<Output>>;
  isPending: boolean;
  /** The failure of the last request, in the user's words. */
  failure: RefusalDetails | null;
}

interface CallableOptions {
  /** A loop of requests sets this to false and invalidates the queries once, when it ends. */
  shouldInvalidateQueries?: boolean;
}

/** Calls a function on the server. Unlike a carer's action, this needs a connection. */
export function useCallable<Input extends z.ZodType, Output extends z.ZodType>(
  definition: CallableDefinition<Input, Output>,
  { shouldInvalidateQueries = true }: CallableOptions = {},
): CallableState<z.output<Input>, z.output<Output>> {
  const { functions } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RefusalDetails | null>(null);

  async function getResult(input: z.output<Input>): Promise<CallResult<z.output<Output>>> {
    if (!isOnline) return { isSuccess: false, failure: OFFLINE_FAILURE };
    try {
      return { isSuccess: true, output: await callFunction(functions, definition, input) };
    } catch (error) {
      return { isSuccess: false, failure: getRefusalDetails(error) ?? UNKNOWN_FAILURE };
    }
  }

  async function sendRequest(input: z.output<Input>): Promise<CallResult<z.output<Output>>> {
    setIsPending(true);
    setFailure(null);
    const result = await getResult(input);
    setIsPending(false);
    if (result.isSuccess) {
      if (shouldInvalidateQueries) void queryClient.invalidateQueries();
    } else {
      setFailure(result.failure);
      playErrorHaptic();
    }
    return result;
  }

  return { sendRequest, isPending, failure };
}
