import { compact } from 'es-toolkit/array/compact';
import { orderBy, query, where, type Query } from 'firebase/firestore';

import { AUDIT_EVENTS, type AuditCategory, type AuditEvent } from '@/src/domain/audit/auditEvent';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import type { TimeRange } from '@/src/domain/time/zonedTime';

import { countDocuments } from '../countDocuments';
import type { Database } from '../database';

/** An absent field does not filter. */
export interface AuditFilter {
  category?: AuditCategory;
  actorId?: string;
  clientId?: string;
  range?: TimeRange;
}

/** The matching events, latest first. Unbounded, so the caller must page it. */
export function buildAuditEventsQuery(
  database: Database,
  { category, actorId, clientId, range }: AuditFilter,
): Query<AuditEvent> {
  return query(
    database.getCollection(AUDIT_EVENTS),
    ...compact([
      category && where('category', '==', category),
      actorId && where('actorId', '==', actorId),
      clientId && where('clientId', '==', clientId),
      range && where('createdAt', '>=', range.start),
      range && where('createdAt', '<', range.end),
    ]),
    orderBy('createdAt', 'desc'),
  );
}

export async function countUninvoicedVisits(database: Database, clientId: string): Promise<number> {
  const lines = query(
    database.getCollection(TIMESHEET_LINES),
    where('clientId', '==', clientId),
    where('isChargeable', '==', true),
    where('invoicedAt', '==', null),
  );
  return countDocuments(lines);
}
