import { describe, expect, it } from 'vitest';

import { formatAlertAge } from '../formatAlertAge';

const NOW = new Date('2027-07-13T10:00Z');

describe('formatAlertAge', () => {
  it.each([
    ['2027-07-13T10:05Z', 'Now'],
    ['2027-07-13T09:56Z', '4 min'],
    ['2027-07-12T23:30Z', '00:30'],
    ['2027-07-12T22:30Z', 'Yesterday'],
  ])('formats %s as "%s" in British Summer Time', (createdAt, expected) => {
    expect(formatAlertAge(new Date(createdAt), NOW, 'Europe/London')).toBe(expected);
  });
});
