import { describe, expect, it } from 'vitest';

import { findMissingIndexes, indexUsageSchema } from '../compareIndexes';

const CARER_FIELD = { fieldPath: 'carerId', order: 'ASCENDING' };
const START_FIELD = { fieldPath: 'scheduledStart', order: 'ASCENDING' };
const INDEX = {
  collectionGroup: 'visits',
  queryScope: 'COLLECTION',
  fields: [CARER_FIELD, START_FIELD],
};

const needed = indexUsageSchema.parse({
  reports: [
    {
      index: {
        name: 'projects/demo/databases/(default)/collectionGroups/visits/indexes/_',
        queryScope: 'COLLECTION',
        fields: [...INDEX.fields, { fieldPath: '__name__', order: 'ASCENDING' }],
      },
    },
  ],
});

describe('findMissingIndexes', () => {
  it('accepts a declared index', () => {
    expect(findMissingIndexes(needed, [INDEX])).toEqual([]);
  });

  it('reports an index that is declared in the other direction', () => {
    const descending = { ...INDEX, fields: [CARER_FIELD, { ...START_FIELD, order: 'DESCENDING' }] };

    expect(findMissingIndexes(needed, [descending])).toEqual([INDEX]);
  });
});
