import { describe, expect, it } from 'vitest';

import { addEmailBreakHints, getMaxSegmentLength } from '../lineBreaks';

describe('addEmailBreakHints', () => {
  it('inserts a zero-width space before each separator of an e-mail address', () => {
    expect(addEmailBreakHints('amy.khan@example.com')).toBe(
      'amy\u200B.khan\u200B@example\u200B.com',
    );
  });

  it('does not change the dots outside an e-mail address', () => {
    expect(addEmailBreakHints('38.4 sent to gp@surgery.')).toBe('38.4 sent to gp\u200B@surgery.');
  });
});

describe('getMaxSegmentLength', () => {
  it.each([
    ['', 0],
    ['Margaret Ellis', 'Margaret'.length],
    ['Jo Featherstonehaugh-Cholmondeley', 'Featherstonehaugh-'.length],
    ['amy.khan@oakwoodcare.example', '@oakwoodcare'.length],
  ])('measures "%s" as %i', (text, expectedLength) => {
    expect(getMaxSegmentLength(text)).toBe(expectedLength);
  });
});
