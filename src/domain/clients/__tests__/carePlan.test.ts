import { expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildCarePlan } from '@/dev/fixtures/careRecords';

import { describeCarePlanUpdate } from '../carePlan';

const TIME_ZONE = 'Europe/London';
const SINCE_LAST_VISIT = { period: 'since your last visit', isRecent: true };

const now = new Date('2027-01-12T10:00Z');
const carePlan = buildCarePlan({ version: 2, updatedAt: new Date('2027-01-10T15:00Z') });
const visitBefore = buildVisit({
  status: 'completed',
  scheduledStart: new Date('2027-01-10T10:00Z'),
});
const visitAfter = buildVisit({
  status: 'completed',
  scheduledStart: new Date('2027-01-11T10:00Z'),
});

it('reports an edit after the last completed visit', () => {
  expect(describeCarePlanUpdate(carePlan, [visitBefore], now, TIME_ZONE)).toEqual(SINCE_LAST_VISIT);
});

it('still reports the edit during the next visit', () => {
  const visits = [visitBefore, buildVisit({ status: 'in_progress', scheduledStart: now })];

  expect(describeCarePlanUpdate(carePlan, visits, now, TIME_ZONE)).toEqual(SINCE_LAST_VISIT);
});

it('ignores visits to other clients', () => {
  const visits = [visitBefore, { ...visitAfter, clientId: 'other' }];

  expect(describeCarePlanUpdate(carePlan, visits, now, TIME_ZONE)).toEqual(SINCE_LAST_VISIT);
});

it('reports nothing once a later visit is completed', () => {
  expect(describeCarePlanUpdate(carePlan, [visitBefore, visitAfter], now, TIME_ZONE)).toBeNull();
});

it('reports a recent edit when no completed visit is cached', () => {
  expect(describeCarePlanUpdate(carePlan, [], now, TIME_ZONE)).toEqual({
    period: 'on 10 Jan 2027',
    isRecent: true,
  });
});

it('reports an old edit when no completed visit is cached', () => {
  const oldPlan = { ...carePlan, updatedAt: new Date('2026-11-20T15:00Z') };

  expect(describeCarePlanUpdate(oldPlan, [], now, TIME_ZONE)).toEqual({
    period: 'on 20 Nov 2026',
    isRecent: false,
  });
});

it('does not report a first version when no completed visit is cached', () => {
  expect(describeCarePlanUpdate({ ...carePlan, version: 1 }, [], now, TIME_ZONE)).toBeNull();
});
