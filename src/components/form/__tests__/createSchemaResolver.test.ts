import { describe, expect, it } from 'vitest';
import * as z from 'zod';

import { createSchemaResolver } from '../createSchemaResolver';

const nameSchema = z.string().trim().min(1, 'Enter a name').min(2, 'Too short');
const resolver = createSchemaResolver(
  z.object({ contacts: z.array(z.object({ name: nameSchema })) }),
);

function validateName(name: string) {
  return resolver({ contacts: [{ name }] }, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });
}

describe('createSchemaResolver', () => {
  it("returns the schema's output", async () => {
    expect(await validateName(' Sue ')).toEqual({
      values: { contacts: [{ name: 'Sue' }] },
      errors: {},
    });
  });

  it('reports the first issue of a nested field', async () => {
    const { errors } = await validateName('');

    expect(errors.contacts?.[0]?.name?.message).toBe('Enter a name');
  });
});
