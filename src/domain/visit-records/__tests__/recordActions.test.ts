import { addHours, subHours, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import type { Visit } from '../../visits/visit';
import { getRecordActions, type RecordAction } from '../recordActions';

const NOW = new Date('2027-01-12T10:00Z');

describe('getRecordActions', () => {
  it.each<[string, Partial<Visit>, RecordAction[]]>([
    ['future', { scheduledStart: addHours(NOW, 2) }, ['edit', 'cancel']],
    ['late', { scheduledStart: subMinutes(NOW, 20) }, ['edit', 'recordAttendance', 'cancel']],
    ['missed', {}, ['rebook', 'recordAttendance', 'cancel']],
    ['rebooked', { rebookedAsVisitId: 'new-visit' }, []],
    ['started', { status: 'in_progress' }, ['close']],
    ['completed', { status: 'completed' }, []],
    ['cancelled', { status: 'cancelled' }, []],
  ])('lists the actions for a %s visit', (_name, overrides, expected) => {
    const visit = buildVisit({ scheduledStart: subHours(NOW, 2), ...overrides });

    expect(getRecordActions(visit, NOW)).toEqual(expected);
  });
});
