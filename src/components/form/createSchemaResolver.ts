import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Validates a form with `schema`, and reports the first issue of each field. @hookform/resolvers is
 * not used, because Metro resolves it to CommonJS and then bundles react-hook-form twice.
 */
export function createSchemaResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.') || 'form';
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
