import type { StaffNotification } from '@/src/domain/notifications/notification';

export function buildNotification(overrides: Partial<StaffNotification> = {}): StaffNotification {
  return {
    id: 'notification',
    orgId: 'org',
    kind: 'message',
    title: 'Amy Khan',
    body: 'Sent you a message',
    route: '/conversations/management_amy',
    rotaChanges: [],
    createdAt: new Date(),
    ...overrides,
  };
}
