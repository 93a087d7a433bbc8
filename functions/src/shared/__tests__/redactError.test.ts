import { GrpcStatus } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { clientSchema } from '@/src/domain/clients/client';

import { redactError } from '../redactError';

const { error: zodError } = clientSchema.pick({ pinPrecision: true }).safeParse({
  pinPrecision: 'Margaret',
});

describe('redactError', () => {
  it('omits every line of the message', () => {
    const error = new SyntaxError('Unexpected token in "Margaret fell\n    at Alder Grove"');

    expect(JSON.stringify(redactError(error))).not.toMatch(/Margaret|Alder/);
  });

  it('omits a thrown value that is not an Error', () => {
    expect(redactError('Margaret')).toEqual({ name: 'string' });
  });

  it('keeps the stack frames', () => {
    expect(redactError(new Error('Failed')).stackFrames?.[0]).toContain('redactError.test.ts');
  });

  it('names the invalid field of a ZodError', () => {
    expect(redactError(zodError).detail).toBe('invalid_value at pinPrecision');
  });

  it('keeps the message of a missing index', () => {
    const error = Object.assign(new Error('The query requires an index'), {
      code: GrpcStatus.FAILED_PRECONDITION,
    });

    expect(redactError(error).detail).toBe('The query requires an index');
  });
});

describe('a ZodError, which a trigger logs in full', () => {
  it('does not quote the invalid value', () => {
    expect(zodError?.message).not.toContain('Margaret');
  });
});
