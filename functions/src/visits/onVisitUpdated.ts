import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { visitSchema } from '@/src/domain/visits/visit';
import { hasStarted } from '@/src/domain/visits/visitStatus';

import { resolveServerAlerts } from '../alerts/resolveServerAlerts';
import { loadOrgContext } from '../shared/context';
import { writeTimesheetLine } from '../timesheets/writeTimesheetLine';
import { reportRedundantRebooking } from '../visit-records/reportRedundantRebooking';
import { writeHandoverNote } from './writeHandoverNote';

/** Every step is idempotent, because the events of a start and an end arrive in any order. */
export const onVisitUpdated = onDocumentUpdated(
  { document: 'orgs/{orgId}/visits/{visitId}', retry: true },
  async (event) => {
    const before = visitSchema.parse(event.data?.before.data());
    const visit = visitSchema.parse(event.data?.after.data());
    if (visit.status === before.status) return;
    if (!hasStarted(visit.status) && visit.status !== 'cancelled') return;

    const context = await loadOrgContext(getFirestore(), event.params.orgId);
    if (visit.status === 'completed') {
      await Promise.all([
        writeTimesheetLine(context, visit),
        writeHandoverNote(context.database, visit),
      ]);
    }
    await resolveServerAlerts(context, visit);
    await reportRedundantRebooking(context.database, visit);
  },
);
