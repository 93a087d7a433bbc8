import { describe, expect, it } from 'vitest';

import { getRejectionNotification } from '../rejectionNotification';

const RECEIPT = {
  id: 'first',
  kind: 'markTask',
  staffId: 'amy',
  visitId: 'visit',
  rejectionReason: 'not_allowed',
} as const;

describe('getRejectionNotification', () => {
  it('returns null for an accepted action', () => {
    expect(getRejectionNotification({ ...RECEIPT, rejectionReason: null })).toBeNull();
  });

  it('gives the actions of one visit and carer the same id', () => {
    const second = getRejectionNotification({ ...RECEIPT, id: 'second' });

    expect(second?.id).toBe('rejected-visit-amy');
  });

  it('links a rejected alert to its sender', () => {
    const notification = getRejectionNotification({
      ...RECEIPT,
      kind: 'raiseAlert',
      visitId: null,
    });

    expect(notification).toMatchObject({ kind: 'alert', route: '/staff/amy' });
  });
});
