import { AUDIT_EVENTS } from '@/src/domain/audit/auditEvent';

import { defineSource, type DataSource } from './dataSource';
import type { SubjectContext } from './subjectContext';

const CHANGES_TITLE = 'Changes to their records';

export function listClientAuditSources(context: SubjectContext): DataSource[] {
  return [defineAuditSource(context, 'clientId', CHANGES_TITLE)];
}

export function listStaffAuditSources(context: SubjectContext): DataSource[] {
  return [
    defineAuditSource(context, 'staffId', CHANGES_TITLE),
    defineAuditSource(context, 'actorId', 'Changes they made as a manager'),
  ];
}

function defineAuditSource(
  { database, subjectId, getStaffName }: SubjectContext,
  field: 'clientId' | 'staffId' | 'actorId',
  title: string,
): DataSource {
  return defineSource({
    id: `auditEvents-${field}`,
    title,
    query: database.getCollection(AUDIT_EVENTS).where(field, '==', subjectId),
    toRecords: ({ createdAt, summary, actorId }) => [
      { Time: createdAt, Change: summary, 'Made by': getStaffName(actorId) },
    ],
  });
}
