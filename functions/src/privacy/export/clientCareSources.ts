import {
  ALERT_CATEGORY_LABELS,
  ALERT_STATUS_LABELS,
  ALERTS,
  type AlertCategory,
} from '@/src/domain/alerts/alert';
import { describeAlert } from '@/src/domain/alerts/describeAlert';
import { ASSESSMENTS } from '@/src/domain/clients/assessment';
import { CARE_PLANS } from '@/src/domain/clients/carePlan';
import { CLIENTS, CONTACT_KIND_LABELS, type Client } from '@/src/domain/clients/client';
import { formatWarning } from '@/src/domain/clients/formatClient';
import {
  formatLogValue,
  LOG_TYPE_LABELS,
  OBSERVATION_LOGS,
} from '@/src/domain/logs/observationLog';
import { formatPauseDates } from '@/src/domain/rota/formatSeries';

import { defineSource, PAGE_SIZES, type DataRecord, type DataSource } from './dataSource';
import type { SubjectContext } from './subjectContext';

/** Omits `sos` and `carer_overdue`, which are about the carer. */
const CARE_ALERT_CATEGORIES: AlertCategory[] = [
  'fall',
  'medication',
  'health_concern',
  'cannot_start',
  'no_answer',
  'visit_missed',
];

export function listClientCareSources(context: SubjectContext): DataSource[] {
  const { database, subjectId, getStaffName } = context;
  const logs = database.getSubcollection(OBSERVATION_LOGS, subjectId);
  return [
    defineSource({
      id: 'client',
      title: 'Personal details',
      query: database.getCollection(CLIENTS).where('id', '==', subjectId),
      toRecords: (client) => [toDetailsRecord(client)],
    }),
    defineSource({
      id: 'carePlans',
      title: 'Care plan versions',
      query: database.getSubcollection(CARE_PLANS, subjectId),
      pageSize: PAGE_SIZES.long,
      toRecords: ({ updatedAt, version, updatedBy, body }) => [
        { Saved: updatedAt, Version: version, 'Saved by': getStaffName(updatedBy), Plan: body },
      ],
    }),
    defineSource({
      id: 'assessments',
      title: 'Assessments',
      query: database.getSubcollection(ASSESSMENTS, subjectId),
      pageSize: PAGE_SIZES.long,
      toRecords: (assessment) => [
        {
          Date: assessment.completedAt,
          Title: assessment.title,
          Findings: assessment.body,
          'Saved by': getStaffName(assessment.updatedBy),
          Archived: assessment.archived,
        },
      ],
    }),
    defineSource({
      id: 'logs',
      title: 'Logs',
      query: logs,
      async toRecords({ recordedAt, type, value, text, authorId, correctsLogId }) {
        const correctedLog = correctsLogId ? (await logs.doc(correctsLogId).get()).data() : null;
        return [
          {
            Time: recordedAt,
            Type: LOG_TYPE_LABELS[type],
            Value: value === null ? null : formatLogValue(type, value),
            Text: text,
            'Recorded by': getStaffName(authorId),
            'Corrects the log of': correctedLog?.recordedAt ?? null,
          },
        ];
      },
    }),
    defineAlertSource(context, { id: 'alerts', title: 'Alerts' }, CARE_ALERT_CATEGORIES),
    // A section of its own, so that a manager can withhold it from someone who may be involved.
    defineAlertSource(context, { id: 'safeguarding', title: 'Safeguarding alerts' }, [
      'safeguarding',
    ]),
  ];
}

function toDetailsRecord(client: Client): DataRecord {
  return {
    Name: client.name,
    'Preferred name': client.preferredName,
    'Date of birth': client.dateOfBirth,
    Address: client.address,
    'Map pin': `${client.lat}, ${client.lng}`,
    Phone: client.phone,
    Warnings: client.warnings.map(formatWarning).join('\n'),
    Contacts: client.contacts
      .map(({ kind, name, phone }) => `${CONTACT_KIND_LABELS[kind]}: ${name}, ${phone}`)
      .join('\n'),
    'Access notes': client.accessNotes,
    'Key-safe code held': client.keySafeCode !== null,
    'Visits paused': client.pause && formatPauseDates(client.pause),
    Archived: client.archived,
  };
}

function defineAlertSource(
  { database, subjectId, getStaffName }: SubjectContext,
  heading: Pick<DataSource, 'id' | 'title'>,
  categories: AlertCategory[],
): DataSource {
  return defineSource({
    ...heading,
    query: database
      .getCollection(ALERTS)
      .where('clientId', '==', subjectId)
      .where('category', 'in', categories),
    toRecords: (alert) => [
      {
        Raised: alert.createdAt,
        Kind: ALERT_CATEGORY_LABELS[alert.category],
        'What happened': describeAlert(alert),
        'Raised by': getStaffName(alert.raisedBy),
        Status: ALERT_STATUS_LABELS[alert.status],
        Resolved: alert.resolvedAt,
        'Resolved by': getStaffName(alert.resolvedBy),
        'What was done': alert.resolutionNote,
      },
    ],
  });
}
