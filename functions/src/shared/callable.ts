import { getFirestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type * as z from 'zod';

import { DEFAULT_TIMEOUT_SECONDS, type CallableDefinition } from '@/src/domain/schema/callable';
import { isSessionRevoked } from '@/src/domain/staff/membership';

import { loadOrgContext, type ManagerContext } from './context';
import { getMembershipRef } from './database';
import { redactError } from './redactError';
import { createRefusal } from './refusal';

export type Caller = NonNullable<CallableRequest['auth']>;

/** Creates a callable for any signed-in user, with or without a membership. */
export function createSignedInCallable<Input extends z.ZodType, Output extends z.ZodType>(
  definition: CallableDefinition<Input, Output>,
  handler: (input: z.output<Input>, caller: Caller) => Promise<z.output<Output>>,
) {
  return createCallable(definition, {}, (data, caller) =>
    handler(parseInput(definition.inputSchema, data), caller),
  );
}

/** Creates a callable for active managers. `context` is limited to the caller's organisation. */
export function createManagerCallable<Input extends z.ZodType, Output extends z.ZodType>(
  definition: CallableDefinition<Input, Output>,
  handler: (input: z.output<Input>, context: ManagerContext) => Promise<z.output<Output>>,
  options: CallableOptions = {},
) {
  return createCallable(definition, options, async (data, caller) => {
    const context = await authoriseManager(caller);
    return handler(parseInput(definition.inputSchema, data), context);
  });
}

function createCallable(
  { name, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS }: { name: string; timeoutSeconds?: number },
  options: CallableOptions,
  handler: (data: unknown, caller: Caller) => Promise<unknown>,
) {
  return onCall({ timeoutSeconds, ...options }, async (request): Promise<unknown> => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
    try {
      const output = await handler(request.data, request.auth);
      // The callable protocol encodes a Date as {}; JSON encodes it as an ISO string.
      return JSON.parse(JSON.stringify(output ?? null));
    } catch (error) {
      // The SDK never logs an HttpsError, and logs any other error in full.
      if (error instanceof HttpsError) throw error;
      logger.error(`Callable ${name} failed`, { error: redactError(error) });
      throw new HttpsError('internal', `Callable ${name} failed`);
    }
  });
}

async function authoriseManager({ uid, token }: Caller): Promise<ManagerContext> {
  const firestore = getFirestore();
  const membership = (await getMembershipRef(firestore, uid).get()).data();
  if (
    !membership?.active ||
    membership.role !== 'manager' ||
    isSessionRevoked(membership, token.auth_time)
  ) {
    throw createRefusal('permission-denied', `User ${uid} has no active manager session`, {
      userMessage: 'Only a manager can do this.',
    });
  }
  return { ...(await loadOrgContext(firestore, membership.orgId)), managerId: membership.staffId };
}

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  throw createRefusal('invalid-argument', `Input field "${field}" is invalid`, {
    userMessage: issue?.message ?? 'Check what you entered and try again.',
    field,
  });
}
