import type { Transaction } from 'firebase-admin/firestore';

import { AUDIT_EVENTS, type AuditEvent } from '@/src/domain/audit/auditEvent';

import type { ManagerContext } from './context';

type AuditEventContent = Pick<AuditEvent, 'category' | 'summary'> &
  Partial<Pick<AuditEvent, 'clientId' | 'staffId' | 'visitId'>>;

/** Adds an audit event to the transaction that makes the change. */
export function writeAuditEvent(
  transaction: Transaction,
  { database, managerId, now }: ManagerContext,
  { category, summary, clientId = null, staffId = null, visitId = null }: AuditEventContent,
): void {
  const eventRef = database.getCollection(AUDIT_EVENTS).doc();
  transaction.create(eventRef, {
    id: eventRef.id,
    actorId: managerId,
    category,
    summary,
    clientId,
    staffId,
    visitId,
    createdAt: now,
  });
}
