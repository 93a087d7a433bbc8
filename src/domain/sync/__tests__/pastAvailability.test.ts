import { describe, expect, it } from 'vitest';

import { buildAction } from '@/dev/fixtures/builders';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';

import { removePastAvailability } from '../pastAvailability';

const NOW = new Date('2027-06-15T00:30+01:00');

function buildSaveAction(dates: string[]) {
  const entries = dates.map((date) =>
    buildAvailability({ staffId: 'carer', date, kind: 'available' }),
  );
  return buildAction({ kind: 'saveAvailability', payload: { entries } });
}

describe('removePastAvailability', () => {
  it('keeps the entries from the local date of now onwards', () => {
    const action = buildSaveAction(['2027-06-14', '2027-06-15', '2027-06-22']);

    const { payload } = removePastAvailability(action, NOW, 'Europe/London');

    expect(payload).toEqual({ entries: action.payload.entries.slice(1) });
  });

  it('does not empty an action that has only past entries', () => {
    const action = buildSaveAction(['2027-06-01']);

    expect(removePastAvailability(action, NOW, 'Europe/London')).toEqual(action);
  });
});
