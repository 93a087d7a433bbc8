import { describe, expect, it } from 'vitest';

import { hasEditConflict } from '../revision';

describe('hasEditConflict', () => {
  it('is false when the form has the stored revision', () => {
    expect(hasEditConflict({ revision: 3, updatedBy: 'helen' }, 3, 'priya')).toBe(false);
  });

  it('is true when another manager saved after the form was loaded', () => {
    expect(hasEditConflict({ revision: 4, updatedBy: 'helen' }, 3, 'priya')).toBe(true);
  });

  it('is false when a manager repeats their own save', () => {
    expect(hasEditConflict({ revision: 4, updatedBy: 'priya' }, 3, 'priya')).toBe(false);
  });
});
