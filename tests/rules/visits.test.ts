import { randomUUID } from 'node:crypto';

import { addHours, addMinutes, subHours } from 'date-fns';
import { increment, serverTimestamp } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { getMiddayTimeZone } from '@/dev/fixtures/agency';
import { buildVisit } from '@/dev/fixtures/builders';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import type { Visit } from '@/src/domain/visits/visit';

import { BASE_DOCUMENTS, CLIENT, ORG_PATH } from './support/documents';
import { createRulesEnvironment, getOutcome, type Actor, type Fields } from './support/environment';

const { actors, seedDocuments } = await createRulesEnvironment();
await seedDocuments(BASE_DOCUMENTS);

const now = new Date();
const tomorrow = addHours(now, 24);
const TASK = { id: 'wash', title: 'Help with wash and dressing' };
const TASK_RESULT = {
  done: true,
  reasonNotDone: null,
  markedAt: now,
  receivedAt: serverTimestamp(),
};
const IN_PROGRESS: Partial<Visit> = { status: 'in_progress', startActionId: 'start' };

function buildPositionFields(northMeters: number, eastMeters = 0): Fields {
  const { lat, lng } = offsetCoordinates(CLIENT, northMeters, eastMeters);
  return { arriveLat: lat, arriveLng: lng };
}

const START = {
  status: 'in_progress',
  startActionId: 'start',
  arrivedAt: now,
  arrivalReceivedAt: serverTimestamp(),
  arrivalClockOffsetMs: 0,
  arriveAccuracyM: 8,
  ...buildPositionFields(80),
};
const MARK = { startActionId: 'start', lastMarkedTask: TASK, 'taskResults.wash': TASK_RESULT };
const END = {
  status: 'completed',
  startActionId: 'start',
  departedAt: addMinutes(now, 45),
  departureReceivedAt: serverTimestamp(),
  departureClockOffsetMs: 0,
  note: 'All well',
};

/** Seeds a visit of Amy's that starts now, then applies `changes` to it. */
async function updateVisit(stored: Partial<Visit>, changes: Fields, actor: Actor = 'owner') {
  const path = `${ORG_PATH}/visits/${randomUUID()}`;
  const visit = { carerId: 'amy', clientId: CLIENT.id, scheduledStart: now, ...stored };
  await seedDocuments({ [path]: buildVisit(visit, getMiddayTimeZone()) });
  return getOutcome(actors[actor].doc(path).update({ revision: increment(1), ...changes }));
}

describe.each([
  ['a start', {}, START],
  ['a task result', IN_PROGRESS, MARK],
  ['an end', IN_PROGRESS, END],
])('%s', (_name, stored, changes) => {
  it("is allowed for the visit's carer", async () => {
    expect(await updateVisit(stored, changes)).toBe('allowed');
  });

  it.each<Actor>([
    'signedOut',
    'uninvited',
    'otherCarer',
    'manager',
    'otherOrgManager',
    'deactivatedOwner',
    'revokedOwner',
  ])('is denied for %s', async (actor) => {
    expect(await updateVisit(stored, changes, actor)).toBe('denied');
  });

  it.each(['completed', 'cancelled'] as const)('is denied on a %s visit', async (status) => {
    expect(await updateVisit({ ...stored, status }, changes)).toBe('denied');
  });

  it.each([{ carerId: 'tom' }, { travelMeters: 9000 }, { extra: true }, { revision: 1 }])(
    'is denied with %o',
    async (otherChanges) => {
      expect(await updateVisit(stored, { ...changes, ...otherChanges })).toBe('denied');
    },
  );
});

describe('a start', () => {
  it.each<[string, Partial<Visit>, Fields]>([
    ['on a late visit', { status: 'late' }, {}],
    ['on a missed visit if it was made in time', { status: 'missed' }, {}],
    [
      'the day after it was made',
      { scheduledStart: subHours(now, 24) },
      { arrivedAt: subHours(now, 24) },
    ],
    ['150 m to the east', {}, buildPositionFields(0, 150)],
  ])('is allowed %s', async (_description, stored, changes) => {
    expect(await updateVisit(stored, { ...START, ...changes })).toBe('allowed');
  });

  it.each<[string, Partial<Visit>, Fields]>([
    ['152 m to the north', {}, buildPositionFields(152)],
    ['152 m to the east', {}, buildPositionFields(0, 152)],
    ['with an accuracy over 100 m', {}, { arriveAccuracyM: 101 }],
    ["on tomorrow's visit", { scheduledStart: tomorrow }, {}],
    [
      "on tomorrow's visit with the clock set forward",
      { scheduledStart: tomorrow },
      { arrivedAt: tomorrow },
    ],
    ['with a time on the day before', {}, { arrivedAt: subHours(now, 24) }],
    [
      'on the second day of an overnight visit',
      { scheduledStart: subHours(now, 16), scheduledEnd: tomorrow },
      {},
    ],
    ['after scheduledEnd', { scheduledStart: subHours(now, 1) }, {}],
    ['that also completes the visit', {}, { status: 'completed' }],
    ['with its own arrivalReceivedAt', {}, { arrivalReceivedAt: now }],
    ['with text as arrivedAt', {}, { arrivedAt: now.toISOString() }],
  ])('is denied %s', async (_description, stored, changes) => {
    expect(await updateVisit(stored, { ...START, ...changes })).toBe('denied');
  });
});

describe('a task result', () => {
  it.each<[string, Fields]>([
    ['from the phone that did not start the visit', { startActionId: 'other' }],
    ['that is not done and has no reason', { 'taskResults.wash': { ...TASK_RESULT, done: false } }],
    [
      'with an oversized reason',
      { 'taskResults.wash': { ...TASK_RESULT, done: false, reasonNotDone: 'x'.repeat(201) } },
    ],
    ['together with a second one', { 'taskResults.breakfast': TASK_RESULT }],
    ['for a task that the visit does not have', { lastMarkedTask: { ...TASK, title: 'Other' } }],
  ])('is denied %s', async (_description, changes) => {
    expect(await updateVisit(IN_PROGRESS, { ...MARK, ...changes })).toBe('denied');
  });
});

describe('an end', () => {
  it.each<[string, Fields]>([
    ['from the phone that did not start the visit', { startActionId: 'other' }],
    ['at the time of arrival', { departedAt: now }],
    ['with an oversized note', { note: 'x'.repeat(2001) }],
  ])('is denied %s', async (_description, changes) => {
    expect(await updateVisit(IN_PROGRESS, { ...END, ...changes })).toBe('denied');
  });
});
