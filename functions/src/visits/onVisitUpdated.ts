import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { visitSchema } from '@/src/domain/visits/visit';

import { loadOrgContext } from '../shared/context';
import { writeTimesheetLine } from '../timesheets/writeTimesheetLine';
import { writeHandoverNote } from './writeHandoverNote';

export const onVisitUpdated = onDocumentUpdated(
  { document: 'orgs/{orgId}/visits/{visitId}', retry: true },
  async (event) => {
    const before = visitSchema.parse(event.data?.before.data());
    const visit = visitSchema.parse(event.data?.after.data());
    if (visit.status === before.status || visit.status !== 'completed') return;

    const context = await loadOrgContext(getFirestore(), event.params.orgId);
    await Promise.all([
      writeTimesheetLine(context, visit),
      writeHandoverNote(context.database, visit),
    ]);
  },
);
