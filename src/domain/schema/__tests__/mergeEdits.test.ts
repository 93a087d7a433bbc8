import { expect, it } from 'vitest';

import { mergeEdits, type FieldGroup } from '../mergeEdits';

const base = { name: 'Ivy', address: '1 Mill Lane', lat: 53 };
const NAME: FieldGroup<typeof base> = {
  label: 'Name',
  keys: ['name'],
  formatValue: ({ name }) => name,
};
const ADDRESS: FieldGroup<typeof base> = {
  label: 'Address',
  keys: ['address', 'lat'],
  formatValue: ({ address }) => address,
};

function mergeChanges(localChanges: Partial<typeof base>, remoteChanges: Partial<typeof base>) {
  const versions = {
    base,
    local: { ...base, ...localChanges },
    remote: { ...base, ...remoteChanges },
  };
  return mergeEdits(versions, [NAME, ADDRESS]);
}

it('keeps both edits when they change different groups', () => {
  const result = mergeChanges({ name: 'Ivy Lawson' }, { lat: 54 });

  expect(result).toEqual({ merged: { ...base, name: 'Ivy Lawson', lat: 54 }, conflicts: [] });
});

it('reports a group that both sides changed, and keeps the local value', () => {
  const result = mergeChanges({ name: 'Ivy Lawson' }, { name: 'Ivy Dawson' });

  expect(result).toEqual({ merged: { ...base, name: 'Ivy Lawson' }, conflicts: [NAME] });
});

it('reports no conflict when both sides made the same change', () => {
  const { conflicts } = mergeChanges({ name: 'Ivy Lawson' }, { name: 'Ivy Lawson' });

  expect(conflicts).toEqual([]);
});

it('never combines local and remote keys of one group', () => {
  const result = mergeChanges({ address: '2 Mill Lane' }, { lat: 54 });

  expect(result).toEqual({ merged: { ...base, address: '2 Mill Lane' }, conflicts: [ADDRESS] });
});
