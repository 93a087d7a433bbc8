import { describe, expect, it } from 'vitest';

import { listRecipients } from '../recipients';
import { AMY, DIRECTORY, PRIYA } from './directoryFixtures';

describe('listRecipients', () => {
  it.each([
    {
      viewer: AMY,
      kind: 'management',
      expected: ['management_amy', 'direct_amy_helen', 'direct_amy_priya'],
    },
    { viewer: PRIYA, kind: 'management', expected: ['management_amy'] },
    { viewer: PRIYA, kind: 'direct', expected: ['direct_amy_priya', 'direct_helen_priya'] },
  ] as const)(
    'lists active colleagues for a $viewer.role and kind $kind',
    ({ viewer, kind, expected }) => {
      const recipients = listRecipients(DIRECTORY, viewer, kind);

      expect(recipients.map(({ conversationId }) => conversationId)).toEqual(expected);
    },
  );
});
