import { subMinutes } from 'date-fns';

import { AUDIT_EVENTS, type AuditEvent } from '@/src/domain/audit/auditEvent';

import { writeEntities } from '../fixtures/agency';
import { buildAuditEvent } from '../fixtures/privacyBuilders';
import type { DemoAgency } from './demoAgency';

/** A little over a day, so that the events fall at different times of the working day. */
const EVENT_INTERVAL_MINUTES = 24 * 60 + 17;

/** Adds a change of every category over the last ten days. */
export function seedAuditLog({ database, staff, clients, now }: DemoAgency): Promise<void> {
  const latestFirst: Partial<AuditEvent>[] = [
    { category: 'clients', summary: 'Edited a client', clientId: clients.margaret.id },
    { category: 'alerts', summary: 'Resolved an alert', clientId: clients.harold.id },
    {
      category: 'visits',
      summary: 'Planned a recurring visit',
      clientId: clients.joan.id,
      staffId: staff.amy.id,
    },
    { category: 'privacy', summary: 'Exported a client’s data', clientId: clients.peter.id },
    { category: 'pay', summary: 'Adjusted a timesheet', staffId: staff.grace.id },
    { category: 'staff', summary: 'Signed out a lost phone', staffId: staff.liam.id },
    { category: 'privacy', summary: 'Exported a staff member’s data', staffId: staff.nina.id },
    { category: 'staff', summary: 'Deactivated a staff member', staffId: staff.nina.id },
    { category: 'privacy', summary: 'Erased a client', clientId: 'erased-client' },
    { category: 'settings', summary: 'Saved the agency’s settings' },
  ];
  const events = latestFirst.map((event, index) =>
    buildAuditEvent({
      ...event,
      actorId: index % 3 === 1 ? staff.helen.id : staff.priya.id,
      createdAt: subMinutes(now, (index + 1) * EVENT_INTERVAL_MINUTES),
    }),
  );
  return writeEntities(database.getCollection(AUDIT_EVENTS), events);
}
