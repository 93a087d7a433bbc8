import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { getRotaChanges } from '../rotaChange';

const now = new Date('2027-01-12T10:00Z');
const before = buildVisit({ carerId: 'amy', scheduledStart: addHours(now, 24) });

describe('getRotaChanges', () => {
  it('reports an added visit', () => {
    expect(getRotaChanges({ before: null, after: before }, now)).toMatchObject([{ kind: 'added' }]);
  });

  it('reports a cancelled visit', () => {
    const changes = getRotaChanges({ before, after: { ...before, status: 'cancelled' } }, now);

    expect(changes).toMatchObject([{ kind: 'cancelled' }]);
  });

  it('reports a reassignment to both carers', () => {
    const changes = getRotaChanges({ before, after: { ...before, carerId: 'tom' } }, now);

    expect(changes).toMatchObject([
      { kind: 'removed', carerId: 'amy' },
      { kind: 'added', carerId: 'tom' },
    ]);
  });

  it('reports a visit that moved out of the next 48 hours', () => {
    const after = buildVisit({ id: before.id, carerId: 'amy', scheduledStart: addHours(now, 96) });

    const changes = getRotaChanges({ before, after }, now);

    expect(changes).toMatchObject([
      { kind: 'moved', previousScheduledStart: before.scheduledStart },
    ]);
  });

  it('ignores a visit added over 48 hours ahead', () => {
    const after = buildVisit({ scheduledStart: addHours(now, 49) });

    expect(getRotaChanges({ before: null, after }, now)).toEqual([]);
  });

  it('ignores a change of tasks', () => {
    expect(getRotaChanges({ before, after: { ...before, tasks: [] } }, now)).toEqual([]);
  });
});
