import { describe, expect, it } from 'vitest';

import { getDirectConversationId, parseConversationId } from '../conversation';

describe('getDirectConversationId', () => {
  it('returns the same id whoever starts the conversation', () => {
    expect(getDirectConversationId('tom', 'amy')).toBe(getDirectConversationId('amy', 'tom'));
  });
});

describe('parseConversationId', () => {
  it.each([
    { id: 'direct_amy_tom', kind: 'direct', memberIds: ['amy', 'tom'] },
    { id: 'management_amy', kind: 'management', memberIds: ['amy'] },
  ])('parses $id', (expected) => {
    expect(parseConversationId(expected.id)).toEqual(expected);
  });

  it.each([
    '',
    'direct_amy',
    'direct_tom_amy',
    'direct_amy_amy',
    'management_',
    'management_amy/x',
    'group_amy',
  ])('returns null for "%s"', (id) => {
    expect(parseConversationId(id)).toBeNull();
  });
});
