import { compact } from 'es-toolkit';

import { formatRecurrence } from '@/src/domain/rota/formatSeries';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { parseRejectedRequest, type ActionReceipt } from '@/src/domain/sync/actionReceipt';
import { describeAction } from '@/src/domain/sync/describeAction';
import { REJECTION_MESSAGES } from '@/src/domain/sync/rejection';
import { formatTaskResult } from '@/src/domain/visits/formatTaskResult';
import { MANAGER_ENTRY_LABELS, VISITS, type Visit } from '@/src/domain/visits/visit';
import { VISIT_STATUS_LABELS } from '@/src/domain/visits/visitStatus';

import type { OrgDatabase } from '../../shared/database';
import { buildRejectedReceiptsQuery, getPayloadClientId } from '../rejectedReceipts';
import { defineSource, PAGE_SIZES, type DataRecord, type DataSource } from './dataSource';
import type { SubjectContext } from './subjectContext';

/** Handover notes have no source, because each is a copy of a visit's note. */
export function listClientVisitSources(context: SubjectContext): DataSource[] {
  const { database, subjectId, getStaffName } = context;
  return [
    defineSource({
      id: 'visitSeries',
      title: 'Recurring visits',
      query: database.getCollection(VISIT_SERIES).where('clientId', '==', subjectId),
      toRecords: (series) => [
        {
          'First day': series.startDate,
          'Last day': series.endDate,
          Days: formatRecurrence(series),
          Time: `${series.startTime}–${series.endTime}`,
          Carer: getStaffName(series.carerId),
          Tasks: series.tasks.map((task) => task.title).join('\n'),
        },
      ],
    }),
    defineSource({
      id: 'visits',
      title: 'Visits',
      query: database.getCollection(VISITS).where('clientId', '==', subjectId),
      pageSize: PAGE_SIZES.long,
      toRecords: (visit) => [toVisitRecord(context, visit)],
    }),
    defineSource({
      id: 'rejectedReceipts',
      title: 'Updates that were not accepted',
      query: buildRejectedReceiptsQuery(database),
      pageSize: PAGE_SIZES.long,
      async toRecords(receipt) {
        const request = parseRejectedRequest(receipt);
        if (!request || (await readReceiptClientId(database, receipt)) !== subjectId) return [];
        const { title, detail } = describeAction(request);
        return [
          {
            Time: receipt.createdAt,
            Update: title,
            Text: detail,
            Carer: getStaffName(receipt.staffId),
            Reason: receipt.rejectionReason && REJECTION_MESSAGES[receipt.rejectionReason],
          },
        ];
      },
    }),
  ];
}

function toVisitRecord({ organisation, getStaffName }: SubjectContext, visit: Visit): DataRecord {
  const { managerEntry, taskResults } = visit;
  const taskLines = visit.tasks.map(({ id, title }) =>
    compact([title, formatTaskResult(taskResults[id], organisation.timeZone)]).join(': '),
  );
  return {
    'Planned start': visit.scheduledStart,
    'Planned end': visit.scheduledEnd,
    Status: VISIT_STATUS_LABELS[visit.status],
    Carer: getStaffName(visit.carerId),
    Arrived: visit.arrivedAt,
    Left: visit.departedAt,
    Tasks: taskLines.join('\n'),
    Note: visit.note,
    'Reason for cancelling': visit.cancellationReason,
    'Manager’s entry':
      managerEntry && `${MANAGER_ENTRY_LABELS[managerEntry.kind]}: ${managerEntry.reason}`,
  };
}

async function readReceiptClientId(
  database: OrgDatabase,
  receipt: ActionReceipt,
): Promise<string | null> {
  const payloadClientId = getPayloadClientId(receipt);
  if (payloadClientId !== null || receipt.visitId === null) return payloadClientId;

  const visit = await database.getCollection(VISITS).doc(receipt.visitId).get();
  return visit.data()?.clientId ?? null;
}
