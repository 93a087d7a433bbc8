import { compact, uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { normaliseText } from '@/src/domain/text/search';

/** Aborts a transform with `message`. `path` is relative to the transformed value. */
export function rejectValue(context: z.RefinementCtx, message: string, path: string[] = []): never {
  context.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}

/** Reads a cell with `parseText`, and shows `message` to the user if that returns undefined. */
export function createCellSchema<Value>(
  parseText: (text: string) => Value | undefined,
  message: string,
) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    return value === undefined ? rejectValue(context, message) : value;
  });
}

/** `choices` pairs each value with its normalised spellings. An empty cell gives the first value. */
export function createChoiceSchema<Value>(choices: [Value, string[]][], message: string) {
  return createCellSchema((text) => {
    const spelling = normaliseText(text);
    return choices.find(([, spellings]) => text === '' || spellings.includes(spelling))?.[0];
  }, message);
}

export const booleanCellSchema = createChoiceSchema(
  [
    [false, ['no', 'n', 'false', '0']],
    [true, ['yes', 'y', 'true', '1']],
  ],
  'Enter Yes or No',
);

/** A comma outside brackets separates items only in a cell that has no other separator. */
export const listCellSchema = z.string().transform((text) => {
  const separator = /[;|\n]/.test(text) ? /[;|\n]/ : /,(?![^()]{0,200}\))/;
  const items = text.split(separator).map((item) => item.replace(/^\s*[-•*]/, '').trim());
  return uniqBy(compact(items), normaliseText);
});
