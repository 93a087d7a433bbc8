import { addSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildAction, buildStaff, buildVisit } from '@/dev/fixtures/builders';
import { buildAlertRequest } from '@/dev/fixtures/requests';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';

import {
  getAlertDeliveries,
  needsPhoneFallback,
  type DeliverySources,
  type DeliveryStatus,
} from '../alertDelivery';

const ACTION = buildAction(buildAlertRequest('fall', buildVisit()));
const FAILED_SOS_ACTION = buildAction(buildAlertRequest('sos', buildVisit()), { attempts: 1 });
const SERVER_ALERT = buildAlert({ id: ACTION.id });
const UNSENT: DeliverySources = {
  alerts: { [ACTION.id]: { ...SERVER_ALERT, receivedAt: null } },
  pendingActions: [ACTION],
  rejectedActions: [],
  staffDirectory: {},
  isOnline: true,
};

describe('getAlertDeliveries', () => {
  it.each<[DeliveryStatus, string, Partial<DeliverySources>]>([
    ['sending', 'during the first attempt', {}],
    ['queued', 'offline', { isOnline: false }],
    ['queued', 'after a failed attempt', { pendingActions: [{ ...ACTION, attempts: 1 }] }],
    [
      'sending',
      'after a failed attempt on another channel',
      { pendingActions: [ACTION, FAILED_SOS_ACTION] },
    ],
    ['sent', 'once the action is confirmed', { pendingActions: [] }],
    ['sent', "once the server's copy arrives", { alerts: { [ACTION.id]: SERVER_ALERT } }],
    [
      'acknowledged',
      'once a manager responds',
      { alerts: { [ACTION.id]: { ...SERVER_ALERT, status: 'acknowledged' } } },
    ],
    [
      'failed',
      'after a rejection',
      {
        alerts: {},
        pendingActions: [],
        rejectedActions: [{ action: ACTION, reason: 'not_allowed' }],
      },
    ],
  ])('returns %s %s', (expectedStatus, _, overrides) => {
    const deliveries = getAlertDeliveries({ ...UNSENT, ...overrides });

    expect(deliveries).toMatchObject([{ status: expectedStatus }]);
  });

  it.each([
    ['no_recipient', 'a carer', { role: 'carer', active: true }],
    ['no_recipient', 'an inactive manager', { role: 'manager', active: false }],
    ['sent', 'an active manager', { role: 'manager', active: true }],
  ] as const)("returns %s if a manager's only colleague is %s", (expectedStatus, _, fields) => {
    const deliveries = getAlertDeliveries({
      ...UNSENT,
      pendingActions: [],
      alerts: { [ACTION.id]: { ...SERVER_ALERT, raisedBy: 'raiser' } },
      staffDirectory: {
        raiser: { ...buildStaff({ id: 'raiser', role: 'manager' }), updatedAt: new Date() },
        colleague: { ...buildStaff({ id: 'colleague', ...fields }), updatedAt: new Date() },
      },
    });

    expect(deliveries).toMatchObject([{ status: expectedStatus }]);
  });
});

describe('needsPhoneFallback', () => {
  it.each([
    { status: 'sent', isOnline: true, ageSeconds: 59, expected: false },
    { status: 'sent', isOnline: true, ageSeconds: 60, expected: true },
    { status: 'sent', isOnline: false, ageSeconds: 0, expected: true },
    { status: 'queued', isOnline: true, ageSeconds: 0, expected: true },
    { status: 'failed', isOnline: true, ageSeconds: 0, expected: true },
    { status: 'no_recipient', isOnline: true, ageSeconds: 0, expected: true },
    { status: 'acknowledged', isOnline: false, ageSeconds: 60, expected: false },
  ] as const)(
    'returns $expected for $status after $ageSeconds s with isOnline $isOnline',
    ({ status, isOnline, ageSeconds, expected }) => {
      const now = addSeconds(SERVER_ALERT.createdAt, ageSeconds);

      expect(needsPhoneFallback({ alert: SERVER_ALERT, status }, isOnline, now)).toBe(expected);
    },
  );
});
