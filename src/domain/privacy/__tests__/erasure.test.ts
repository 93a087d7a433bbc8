import { describe, expect, it } from 'vitest';

import { isErasureConfirmed } from '../erasure';

describe('isErasureConfirmed', () => {
  it.each(['Zoë O’Neill', " zoe  o'neill ", 'ZOE ONEILL.'])('accepts %j', (typedName) => {
    expect(isErasureConfirmed(typedName, 'Zoë O’Neill')).toBe(true);
  });

  it.each(['', 'Zoë', 'Zoë O’Neil', 'yes'])('rejects %j', (typedName) => {
    expect(isErasureConfirmed(typedName, 'Zoë O’Neill')).toBe(false);
  });

  it('rejects blank text for a name without letters', () => {
    expect(isErasureConfirmed(' ', '???')).toBe(false);
  });
});
