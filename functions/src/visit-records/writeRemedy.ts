import type { Transaction } from 'firebase-admin/firestore';

import type { AlertCategory } from '@/src/domain/alerts/alert';
import { createVisitEdit } from '@/src/domain/rota/visitEdits';
import type { Visit } from '@/src/domain/visits/visit';

import { readUnresolvedAlerts, writeResolution } from '../alerts/alertTransitions';
import { writeAuditEvent } from '../shared/audit';
import type { ManagerContext } from '../shared/context';
import { writeVisitChanges } from '../visits/writeVisitChanges';

interface Remedy {
  visit: Visit;
  changedFields: Partial<Visit>;
  newVisit?: Visit;
  /** The visit's alerts in these categories are resolved with `resolutionNote`. */
  resolvedCategories: readonly AlertCategory[];
  resolutionNote: string;
  auditSummary: string;
}

/** Changes a visit, resolves the alerts that the change answers, and writes the audit event. */
export async function writeRemedy(
  transaction: Transaction,
  context: ManagerContext,
  { visit, changedFields, newVisit, resolvedCategories, resolutionNote, auditSummary }: Remedy,
): Promise<void> {
  const { database, managerId } = context;
  const alerts = await readUnresolvedAlerts(transaction, database, visit.id, resolvedCategories);

  const changes = [createVisitEdit(visit, changedFields, managerId)];
  if (newVisit) changes.push({ before: null, after: newVisit });
  await writeVisitChanges(transaction, context, changes);

  for (const alert of alerts) writeResolution(transaction, context, alert, resolutionNote);
  writeAuditEvent(transaction, context, {
    category: 'visits',
    summary: auditSummary,
    clientId: visit.clientId,
    staffId: changedFields.carerId ?? visit.carerId,
    visitId: visit.id,
  });
}
