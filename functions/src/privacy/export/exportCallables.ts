import { CLIENTS } from '@/src/domain/clients/client';
import {
  READ_DATA_EXPORT_PAGE,
  START_DATA_EXPORT,
  type DataSubject,
} from '@/src/domain/privacy/dataExport';
import { STAFF } from '@/src/domain/staff/staff';

import { writeAuditEvent } from '../../shared/audit';
import { createManagerCallable } from '../../shared/callable';
import type { ManagerContext } from '../../shared/context';
import { createRefusal } from '../../shared/refusal';
import { requireEntity } from '../../shared/snapshots';
import { listClientAuditSources, listStaffAuditSources } from './auditSources';
import { listClientCareSources } from './clientCareSources';
import { listClientVisitSources } from './clientVisitSources';
import type { DataSource } from './dataSource';
import { listMessageSources } from './messageSources';
import { listClientPaySources, listStaffPaySources } from './paySources';
import { listStaffDeviceSources } from './staffDeviceSources';
import { listStaffWorkSources } from './staffWorkSources';
import { loadSubjectContext } from './subjectContext';

export const startDataExport = createManagerCallable(
  START_DATA_EXPORT,
  async ({ subject }, context) => {
    const sources = await listSources(context, subject);
    const summaries = await Promise.all(
      sources.map(async (source) => ({
        id: source.id,
        title: source.title,
        documentCount: await source.countDocuments(),
      })),
    );

    await context.database.firestore.runTransaction((transaction) => {
      writeAuditEvent(transaction, context, { category: 'privacy', ...getAuditFields(subject) });
      return Promise.resolve();
    });
    return summaries.filter((summary) => summary.documentCount > 0);
  },
);

export const readDataExportPage = createManagerCallable(
  READ_DATA_EXPORT_PAGE,
  async ({ subject, sourceId, cursor }, context) => {
    const source = (await listSources(context, subject)).find(({ id }) => id === sourceId);
    if (!source) {
      throw createRefusal('not-found', `Subject ${subject.id} has no source ${sourceId}`, {
        userMessage: 'Part of this export is no longer available. Go back and start it again.',
      });
    }
    return source.readPage(context, cursor);
  },
  { memory: '512MiB' },
);

/** Returns the sources in the order of the file's sections. Throws if the subject does not exist. */
async function listSources(
  managerContext: ManagerContext,
  { kind, id }: DataSubject,
): Promise<DataSource[]> {
  const context = await loadSubjectContext(managerContext, id);
  if (kind === 'client') {
    requireEntity(await context.database.getCollection(CLIENTS).doc(id).get());
    return [
      ...listClientCareSources(context),
      ...listClientVisitSources(context),
      ...listClientPaySources(context),
      ...listClientAuditSources(context),
    ];
  }

  requireEntity(await context.database.getCollection(STAFF).doc(id).get());
  return [
    ...listStaffWorkSources(context),
    ...(await listMessageSources(context)),
    ...listStaffPaySources(context),
    ...listStaffAuditSources(context),
    ...listStaffDeviceSources(context),
  ];
}

function getAuditFields({ kind, id }: DataSubject) {
  return kind === 'client'
    ? { summary: 'Exported a client’s data', clientId: id }
    : { summary: 'Exported a staff member’s data', staffId: id };
}
