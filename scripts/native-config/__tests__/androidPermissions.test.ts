import { expect, it } from 'vitest';

import { mergePermissions } from '../androidPermissions';

const VIBRATE = { $: { 'android:name': 'android.permission.VIBRATE' } };

it('lists a repeated permission once', () => {
  expect(mergePermissions([VIBRATE, VIBRATE])).toEqual(['VIBRATE']);
});

it('omits a permission that another manifest removes', () => {
  expect(mergePermissions([{ $: { ...VIBRATE.$, 'tools:node': 'remove' } }, VIBRATE])).toEqual([]);
});
