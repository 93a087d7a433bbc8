import { describe, expect, it } from 'vitest';

import { addLineBreakHints, getMaxSegmentLength } from '../lineBreaks';

describe('addLineBreakHints', () => {
  it('inserts a word joiner after the dash of a time range', () => {
    expect(addLineBreakHints('Today, 10:00–10:45')).toBe('Today, 10:00–\u206010:45');
  });

  it('does not change a dash between words', () => {
    expect(addLineBreakHints('Queued – will send')).toBe('Queued – will send');
  });

  it('inserts a zero-width space before each separator of an e-mail address', () => {
    expect(addLineBreakHints('amy.khan@example.com')).toBe(
      'amy\u200B.khan\u200B@example\u200B.com',
    );
  });

  it('does not change the dots outside an e-mail address', () => {
    expect(addLineBreakHints('38.4 sent to gp@surgery.')).toBe('38.4 sent to gp\u200B@surgery.');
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
