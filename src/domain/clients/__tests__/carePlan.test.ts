import { expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildCarePlan } from '@/dev/fixtures/careRecords';

import { describeCarePlanUpdate } from '../carePlan';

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
  expect(describeCarePlanUpdate(carePlan, [visitBefore], now)).toBe('since your last visit');
});

it('still reports the edit during the next visit', () => {
  const visits = [visitBefore, buildVisit({ status: 'in_progress', scheduledStart: now })];

  expect(describeCarePlanUpdate(carePlan, visits, now)).toBe('since your last visit');
});

it('ignores visits to other clients', () => {
  const visits = [visitBefore, { ...visitAfter, clientId: 'other' }];

  expect(describeCarePlanUpdate(carePlan, visits, now)).toBe('since your last visit');
});

it('reports nothing once a later visit is completed', () => {
  expect(describeCarePlanUpdate(carePlan, [visitBefore, visitAfter], now)).toBeNull();
});

it('reports a recent edit when no completed visit is cached', () => {
  expect(describeCarePlanUpdate(carePlan, [], now)).toBe('in the last 30 days');
});

it('does not report a first version when no completed visit is cached', () => {
  expect(describeCarePlanUpdate({ ...carePlan, version: 1 }, [], now)).toBeNull();
});
