import { describe, expect, it } from 'vitest';

import { getAvatarTone, getInitials } from '../avatarAppearance';

describe('getInitials', () => {
  it.each([
    ['Margaret Ellis', 'ME'],
    ['Mary Anne de la Cruz', 'MC'],
    ['  amy   khan ', 'AK'],
    ['Management', 'M'],
    ['Łucja Żak', 'ŁŻ'],
    ['Tom (Reid) -', 'TR'],
    ['', '?'],
  ])('converts "%s" to %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('getAvatarTone', () => {
  it('distributes names over the tones that signal no status', () => {
    const tones = ['Carer A', 'Carer B', 'Carer C'].map(getAvatarTone);

    expect(new Set(tones)).toEqual(new Set(['info', 'teal', 'purple']));
  });
});
