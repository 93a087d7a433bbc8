import { expect, it } from 'vitest';

it('adds a toSorted that returns a sorted copy', async () => {
  const numbers = Object.freeze([10, 9]);
  Reflect.deleteProperty(Array.prototype, 'toSorted');

  await import('../polyfills');

  expect(numbers.toSorted((first, second) => first - second)).toEqual([9, 10]);
});
