import { parseConversationId, type ConversationKey } from '@/src/domain/messages/conversation';
import {
  READ_DATA_EXPORT_PAGE,
  START_DATA_EXPORT,
  type DataSubject,
} from '@/src/domain/privacy/dataExport';

import { writeAuditEvent } from '../../shared/audit';
import { createManagerCallable } from '../../shared/callable';
import type { ManagerContext } from '../../shared/context';
import { createRefusal } from '../../shared/refusal';
import { listClientAuditSources, listStaffAuditSources } from './auditSources';
import { listClientCareSources } from './clientCareSources';
import { listClientVisitSources } from './clientVisitSources';
import type { DataSource } from './dataSource';
import { fetchStaffConversations, listMessageSources } from './messageSources';
import { listClientPaySources, listStaffPaySources } from './paySources';
import { listStaffDeviceSources } from './staffDeviceSources';
import { listStaffWorkSources } from './staffWorkSources';
import { loadSubjectContext } from './subjectContext';

export const startDataExport = createManagerCallable(
  START_DATA_EXPORT,
  async ({ subject }, context) => {
    const conversations =
      subject.kind === 'staff' ? await fetchStaffConversations(context.database, subject.id) : [];
    const sources = await listSources(context, subject, conversations);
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
    // A message source has the id of its conversation, so a page needs no query for conversations.
    const conversation = parseConversationId(sourceId);
    const sources = await listSources(context, subject, conversation ? [conversation] : []);
    const source = sources.find(({ id }) => id === sourceId);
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
  subject: DataSubject,
  conversations: readonly ConversationKey[],
): Promise<DataSource[]> {
  const context = await loadSubjectContext(managerContext, subject);
  if (subject.kind === 'client') {
    return [
      ...listClientCareSources(context),
      ...listClientVisitSources(context),
      ...listClientPaySources(context),
      ...listClientAuditSources(context),
    ];
  }

  return [
    ...listStaffWorkSources(context),
    ...listMessageSources(context, conversations),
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
