import * as z from 'zod';

/** An integer from `min` to `max`, as a number or as typed text. `message` is shown to the user. */
export function createIntegerSchema(min: number, max: number, message: string) {
  return z
    .union([z.number(), z.string()], message)
    .transform(Number)
    .pipe(z.int(message).min(min, message).max(max, message));
}
