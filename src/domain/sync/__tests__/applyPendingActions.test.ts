import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildAction, buildVisit } from '@/dev/fixtures/builders';

import type { Visit } from '../../visits/visit';
import { applyPendingActions } from '../applyPendingActions';
import type { PendingAction } from '../pendingAction';
import { createEmptyRecords } from '../records';
import { createEndRequest, createStartRequest, createTaskRequest } from '../visitRequests';

const now = new Date('2027-01-12T10:00Z');
const TASK = { id: 'wash', title: 'Help with wash and dressing' };

function applyToVisit(visit: Visit, actions: PendingAction[]): Visit | undefined {
  const records = { ...createEmptyRecords(), visits: { [visit.id]: visit } };
  return applyPendingActions(records, actions).visits[visit.id];
}

function buildStart(visit: Visit): PendingAction {
  const position = { lat: 53.8, lng: -1.5, accuracyM: 8, at: now };
  return buildAction(createStartRequest(visit, { position, carerVisits: [], now }), {
    createdAt: now,
  });
}

describe('applyPendingActions', () => {
  it.each(['scheduled', 'late', 'missed'] as const)(
    'starts a %s visit at the device time',
    (status) => {
      const visit = buildVisit({ status });

      const result = applyToVisit(visit, [buildStart(visit)]);

      expect(result).toMatchObject({ status: 'in_progress', arrivedAt: now });
    },
  );

  it('does not start a cancelled visit', () => {
    const visit = buildVisit({ status: 'cancelled' });

    expect(applyToVisit(visit, [buildStart(visit)])).toBe(visit);
  });

  it('does not end a visit that another phone started', () => {
    const visit = buildVisit({ status: 'in_progress', scheduledStart: now });
    const end = buildAction(
      createEndRequest({ ...visit, startActionId: 'other' }, null, addMinutes(now, 45)),
    );

    expect(applyToVisit(visit, [end])).toBe(visit);
  });

  it('counts a task result once in the revision if it is applied twice', () => {
    const visit = buildVisit({ status: 'in_progress', revision: 2 });
    const mark = buildAction(createTaskRequest(visit, TASK, { done: true, reasonNotDone: null }));

    expect(applyToVisit(visit, [mark, mark])?.revision).toBe(3);
  });

  it('keeps the identity of a table that no action affects', () => {
    const records = createEmptyRecords();

    const result = applyPendingActions(records, [buildStart(buildVisit())]);

    expect(result.observationLogs).toBe(records.observationLogs);
  });

  it('does not modify its input', () => {
    const visit = buildVisit();
    const records = { ...createEmptyRecords(), visits: { [visit.id]: visit } };
    const original = structuredClone(records);

    applyPendingActions(records, [buildStart(visit)]);

    expect(records).toEqual(original);
  });
});
