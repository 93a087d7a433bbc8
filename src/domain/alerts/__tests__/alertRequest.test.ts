import { describe, expect, it } from 'vitest';

import { createAlertRequest } from '../alertRequest';

const POSITION = { lat: 53.8268, lng: -1.5031, accuracyM: 8, at: new Date('2027-01-12T10:00Z') };

describe('createAlertRequest', () => {
  it.each([
    { category: 'fall', isOnDuty: true, expected: POSITION },
    { category: 'fall', isOnDuty: false, expected: null },
    { category: 'no_answer', isOnDuty: false, expected: null },
    { category: 'cannot_start', isOnDuty: false, expected: POSITION },
    { category: 'sos', isOnDuty: false, expected: POSITION },
  ] as const)(
    'selects the position of $category with isOnDuty $isOnDuty',
    ({ category, isOnDuty, expected }) => {
      const request = createAlertRequest(
        { category, description: '', cannotStartReason: null },
        { isOnDuty, visit: undefined, position: POSITION, batteryPercent: null },
      );

      expect(request.payload).toMatchObject({ position: expected });
    },
  );
});
