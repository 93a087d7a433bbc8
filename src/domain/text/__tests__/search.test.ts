import { describe, expect, it } from 'vitest';

import { buildSearchTerms, toSearchTerm } from '../search';

describe('buildSearchTerms', () => {
  const terms = buildSearchTerms('Zoë O’Neill-Smith');

  it.each(['zoe', "O'Nei", 'oneill', 'SMITH ', 'zoë o'])('matches "%s"', (searchText) => {
    expect(terms).toContain(toSearchTerm(searchText));
  });

  it('does not match the middle of a word', () => {
    expect(terms).not.toContain(toSearchTerm('mith'));
  });
});
