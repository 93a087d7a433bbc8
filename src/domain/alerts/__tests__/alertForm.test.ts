import { describe, expect, it } from 'vitest';

import { alertFormSchema, type AlertFormValues } from '../alertForm';

function getErrorMessages(values: Partial<AlertFormValues>): string[] {
  const result = alertFormSchema.safeParse({
    category: null,
    description: '',
    cannotStartReason: null,
    ...values,
  });
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

describe('alertFormSchema', () => {
  it('reports both empty fields at once', () => {
    expect(getErrorMessages({})).toEqual(['Choose what the alert is about', 'Say what happened']);
  });

  it('rejects a description of only whitespace', () => {
    expect(getErrorMessages({ category: 'fall', description: ' \n' })).toEqual([
      'Say what happened',
    ]);
  });

  it('rejects a description that the rules would deny for its length', () => {
    expect(getErrorMessages({ category: 'fall', description: 'a'.repeat(2001) })).toEqual([
      'Use 2,000 characters or fewer',
    ]);
  });

  it('requires only a reason for cannot_start', () => {
    expect(getErrorMessages({ category: 'cannot_start' })).toEqual(['Choose a reason']);
  });

  it('requires no input for no_answer', () => {
    expect(getErrorMessages({ category: 'no_answer' })).toEqual([]);
  });
});
