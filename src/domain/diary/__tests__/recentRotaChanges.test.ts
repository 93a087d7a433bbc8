import { describe, expect, it } from 'vitest';

import type { RotaChange } from '../../visits/rotaChange';
import { describeRotaChange, getRecentRotaChanges } from '../recentRotaChanges';

/** `dayAndTime` is in January 2027, as `DDTHH:mm`. */
const toDate = (dayAndTime: string) => new Date(`2027-01-${dayAndTime}Z`);
const DAY_START = toDate('12T00:00');

function buildChange(kind: RotaChange['kind'], start: string, previousStart?: string): RotaChange {
  return {
    kind,
    carerId: 'amy',
    visitId: 'visit',
    scheduledStart: toDate(start),
    previousScheduledStart: previousStart ? toDate(previousStart) : null,
  };
}

function buildNotification(createdAt: string, change: RotaChange) {
  return { createdAt: toDate(createdAt), rotaChanges: [change] };
}

describe('getRecentRotaChanges', () => {
  it('keeps yesterday’s change to a visit today', () => {
    const change = buildChange('added', '12T08:00');

    expect(getRecentRotaChanges([buildNotification('11T17:00', change)], DAY_START)).toEqual([
      change,
    ]);
  });

  it('omits a change to a visit yesterday', () => {
    const notification = buildNotification('11T07:00', buildChange('cancelled', '11T08:00'));

    expect(getRecentRotaChanges([notification], DAY_START)).toEqual([]);
  });

  it('keeps yesterday’s move of a visit from yesterday to today', () => {
    const change = buildChange('moved', '12T07:00', '11T22:00');

    const changes = getRecentRotaChanges([buildNotification('11T21:00', change)], DAY_START);

    expect(changes).toEqual([change]);
  });

  it('omits a move to a distant date after its notice period', () => {
    const notification = buildNotification(
      '09T08:00',
      buildChange('moved', '25T09:00', '09T09:00'),
    );

    expect(getRecentRotaChanges([notification], DAY_START)).toEqual([]);
  });

  it('reports a visit that was added and then moved as added at its new time', () => {
    const notifications = [
      buildNotification('12T08:05', buildChange('moved', '12T15:00', '12T14:00')),
      buildNotification('12T08:00', buildChange('added', '12T14:00')),
    ];

    expect(getRecentRotaChanges(notifications, DAY_START)).toEqual([
      buildChange('added', '12T15:00'),
    ]);
  });

  it('reports a visit that was moved twice as moved from its first time', () => {
    const notifications = [
      buildNotification('12T08:00', buildChange('moved', '12T15:00', '12T14:00')),
      buildNotification('12T08:05', buildChange('moved', '12T16:00', '12T15:00')),
    ];

    expect(getRecentRotaChanges(notifications, DAY_START)).toEqual([
      buildChange('moved', '12T16:00', '12T14:00'),
    ]);
  });

  it('reports a visit that was moved and then cancelled as cancelled', () => {
    const cancellation = buildChange('cancelled', '12T15:00');
    const notifications = [
      buildNotification('12T08:00', buildChange('moved', '12T15:00', '12T14:00')),
      buildNotification('12T08:05', cancellation),
    ];

    expect(getRecentRotaChanges(notifications, DAY_START)).toEqual([cancellation]);
  });
});

describe('describeRotaChange', () => {
  it.each([
    { change: buildChange('added', '13T08:00'), expected: 'Tomorrow 08:00 · new visit' },
    { change: buildChange('cancelled', '12T14:00'), expected: 'Today 14:00 · cancelled' },
    { change: buildChange('removed', '12T14:00'), expected: 'Today 14:00 · no longer yours' },
    {
      change: buildChange('moved', '12T12:30', '12T12:00'),
      expected: 'Today 12:30 · moved from 12:00',
    },
    {
      change: buildChange('moved', '12T12:30', '13T12:00'),
      expected: 'Today 12:30 · moved from Wed 12:00',
    },
    {
      change: buildChange('moved', '12T12:30', '12T12:30'),
      expected: 'Today 12:30 · times changed',
    },
  ])('returns "$expected"', ({ change, expected }) => {
    expect(describeRotaChange(change, toDate('12T09:00'), 'Europe/London')).toBe(expected);
  });
});
