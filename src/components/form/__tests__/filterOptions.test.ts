import { describe, expect, it } from 'vitest';

import { filterOptions } from '../filterOptions';

const zoe = { label: "Zoë O'Neill", description: 'Roundhay' };
const amy = { label: 'Amy Khan' };

describe('filterOptions', () => {
  it('returns every option for blank searchText', () => {
    expect(filterOptions([zoe, amy], '  ')).toEqual([zoe, amy]);
  });

  it('ignores case and accents', () => {
    expect(filterOptions([zoe, amy], 'ZOE')).toEqual([zoe]);
  });

  it('ignores the style of an apostrophe', () => {
    expect(filterOptions([zoe, amy], 'o’neill')).toEqual([zoe]);
  });

  it('matches words in any order', () => {
    expect(filterOptions([zoe, amy], 'khan amy')).toEqual([amy]);
  });

  it('matches the description', () => {
    expect(filterOptions([zoe, amy], 'round')).toEqual([zoe]);
  });
});
