import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { canRecordLogs, LOG_INPUT_SCHEMAS } from '../logInput';
import { MAX_LOG_TEXT_LENGTH, type LogType } from '../observationLog';

function getErrorMessage(type: LogType, value: string, text = ''): string | undefined {
  return LOG_INPUT_SCHEMAS[type].safeParse({ value, text }).error?.issues[0]?.message;
}

describe('LOG_INPUT_SCHEMAS', () => {
  it.each<[LogType, string, number]>([
    ['temperature', '37,5', 37.5],
    ['temperature', ' 37.5 ', 37.5],
    ['temperature', '37.5°C', 37.5],
    ['temperature', '37 degrees', 37],
    ['temperature', '37.', 37],
    ['temperature', '30', 30],
    ['temperature', '45', 45],
    ['fluid', '1,000', 1000],
    ['fluid', '1 000 ML', 1000],
    ['fluid', '250ml', 250],
    ['fluid', '200 mls', 200],
    ['fluid', '1', 1],
    ['fluid', '5000', 5000],
    ['weight', '62,45 kg', 62.45],
    ['weight', '.5', 0.5],
    ['weight', '400', 400],
    ['pain', '0', 0],
    ['pain', '10', 10],
    ['pain', '6/10', 6],
  ])('parses %s "%s" as %d', (type, value, expected) => {
    expect(LOG_INPUT_SCHEMAS[type].parse({ value, text: '' }).value).toBe(expected);
  });

  it.each<[LogType, string]>([
    ['pain', '12'],
    ['pain', '6.5'],
    ['weight', '0.49'],
    ['weight', '400.1'],
    ['weight', '72,500'],
    ['temperature', '29.9'],
    ['temperature', '45.1'],
    ['fluid', '0'],
    ['fluid', '5,001'],
    ['fluid', '1,5'],
  ])('reports the range for %s "%s"', (type, value) => {
    expect(getErrorMessage(type, value)).toMatch(/must be .*from/);
  });

  it.each(['1.000', '0,250', '2 l', '1e3', '0x10', '100+50', '', 'ml'])(
    'refuses the fluid amount "%s"',
    (value) => {
      expect(getErrorMessage('fluid', value)).toBe('Enter the amount in whole ml, such as 250');
    },
  );

  it.each(['9st 4', '140 lb'])('asks for kg when the weight is "%s"', (value) => {
    expect(getErrorMessage('weight', value)).toBe('Enter the weight in kg, such as 62.5');
  });

  it.each(['', '-1', 'bad'])('asks for a score when the pain is "%s"', (value) => {
    expect(getErrorMessage('pain', value)).toBe('Tap or type a number from 0 to 10');
  });

  it('stores a blank comment as null', () => {
    expect(LOG_INPUT_SCHEMAS.pain.parse({ value: '3', text: ' ' }).text).toBeNull();
  });

  it('requires the text of a note', () => {
    expect(getErrorMessage('note', '', ' \n')).toBe('Write a note first');
  });

  it('refuses text over the length limit', () => {
    expect(getErrorMessage('note', '', 'a'.repeat(MAX_LOG_TEXT_LENGTH + 1))).toBe(
      'Use 2,000 characters or fewer',
    );
  });
});

describe('canRecordLogs', () => {
  const scheduledStart = new Date('2027-01-12T23:30Z');

  it.each([
    ['scheduled', '2027-01-12T08:00Z', true],
    ['completed', '2027-01-12T23:59Z', true],
    ['late', '2027-01-13T00:10Z', true],
    ['in_progress', '2027-01-13T01:00Z', true],
    ['scheduled', '2027-01-11T23:59Z', false],
    ['completed', '2027-01-13T09:00Z', false],
  ] as const)('for a %s visit of 12 January at %s returns %s', (status, now, expected) => {
    expect(canRecordLogs(buildVisit({ status, scheduledStart }), new Date(now))).toBe(expected);
  });
});
