import { describe, expect, it } from 'vitest';

import { CONCERN_CATEGORIES } from '../../alerts/alertForm';
import { buildAlertNotification } from '../alertNotification';

describe('buildAlertNotification', () => {
  it.each(CONCERN_CATEGORIES)('does not reveal the category %s', (category) => {
    expect(buildAlertNotification({ id: 'a1', category }, 'Amy Khan')).toMatchObject({
      title: 'Amy Khan raised an alert',
      body: 'Open it to see what happened.',
    });
  });

  it('describes a missed visit that has no carer', () => {
    const { body } = buildAlertNotification({ id: 'a1', category: 'visit_missed' }, null);

    expect(body).toBe('No carer was assigned to it.');
  });
});
