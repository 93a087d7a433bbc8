import { describe, expect, it } from 'vitest';

import { buildLog } from '@/dev/fixtures/careRecords';

import { getReadings, toLogEntries } from '../logEntries';

const earlier = buildLog({ value: 9, recordedAt: new Date('2027-01-11T10:00Z') });
const later = buildLog({ value: 0, recordedAt: new Date('2027-01-12T10:00Z') });
const correction = buildLog({
  correctsLogId: earlier.id,
  recordedAt: new Date('2027-01-13T10:00Z'),
});

describe('toLogEntries', () => {
  it('orders logs newest first', () => {
    expect(toLogEntries([earlier, later]).map(({ log }) => log)).toEqual([later, earlier]);
  });

  it('pairs a correction with its log', () => {
    expect(toLogEntries([correction, earlier])).toEqual([{ log: earlier, correction }]);
  });

  it('keeps the earliest of two corrections', () => {
    const repeated = buildLog({
      correctsLogId: earlier.id,
      recordedAt: new Date('2027-01-14T10:00Z'),
    });

    expect(toLogEntries([earlier, correction, repeated])).toEqual([{ log: earlier, correction }]);
  });

  it('omits a correction whose log is not loaded', () => {
    expect(toLogEntries([correction])).toEqual([]);
  });
});

describe('getReadings', () => {
  it('omits a value that was entered in error', () => {
    const readings = getReadings(toLogEntries([earlier, later, correction]));

    expect(readings).toEqual([{ value: 0, recordedAt: later.recordedAt }]);
  });
});
