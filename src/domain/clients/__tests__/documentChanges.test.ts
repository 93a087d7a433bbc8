import { expect, it } from 'vitest';

import { compareDocuments } from '../documentChanges';

it('reports an edited line under its heading', () => {
  const changes = compareDocuments('Diet\nSoft food.\nNo nuts.', 'Diet\nPurée only.\nNo nuts.');

  expect(changes).toEqual([
    { kind: 'removed', heading: 'Diet', text: 'Soft food.' },
    { kind: 'added', heading: 'Diet', text: 'Purée only.' },
  ]);
});

it('reports a line that moved to another section', () => {
  const changes = compareDocuments('Mornings\nApply cream.', 'Evenings\nApply cream.');

  expect(changes.map(({ kind, heading }) => [kind, heading])).toEqual([
    ['removed', 'Mornings'],
    ['added', 'Evenings'],
  ]);
});

it('ignores a change of layout', () => {
  expect(compareDocuments('Diet\nNo nuts.', 'Diet:\n\n- No nuts.')).toEqual([]);
});
