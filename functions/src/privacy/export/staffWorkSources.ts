import { ALERT_CATEGORY_LABELS, ALERTS, type Alert } from '@/src/domain/alerts/alert';
import { AVAILABILITY, formatAvailability } from '@/src/domain/availability/availability';
import { TRAVEL_MODE_LABELS } from '@/src/domain/geo/travel';
import { LOG_TYPE_LABELS, OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';
import { formatRecurrence } from '@/src/domain/rota/formatSeries';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { ROLE_LABELS, STAFF, type Staff } from '@/src/domain/staff/staff';
import { MANAGER_ENTRY_LABELS, VISITS, type Visit } from '@/src/domain/visits/visit';
import { VISIT_STATUS_LABELS } from '@/src/domain/visits/visitStatus';

import { buildGroupQuery, defineSource, type DataRecord, type DataSource } from './dataSource';
import { formatPosition } from './formatPosition';
import type { SubjectContext } from './subjectContext';

/** The records say when the staff member worked, and omit the client and the care given. */
export function listStaffWorkSources({
  database,
  subjectId,
  getStaffName,
}: SubjectContext): DataSource[] {
  return [
    defineSource({
      id: 'staff',
      title: 'Personal details',
      query: database.getCollection(STAFF).where('id', '==', subjectId),
      toRecords: (staff) => [toDetailsRecord(staff)],
    }),
    defineSource({
      id: 'availability',
      title: 'Availability and absences',
      query: database.getCollection(AVAILABILITY).where('staffId', '==', subjectId),
      toRecords: (entry) => [
        {
          Date: entry.date,
          Entry: formatAvailability(entry),
          'Marked by': getStaffName(entry.markedBy),
        },
      ],
    }),
    defineSource({
      id: 'visitSeries',
      title: 'Recurring visits',
      query: database.getCollection(VISIT_SERIES).where('carerId', '==', subjectId),
      toRecords: (series) => [
        {
          'First day': series.startDate,
          'Last day': series.endDate,
          When: `${formatRecurrence(series)}, ${series.startTime}–${series.endTime}`,
        },
      ],
    }),
    defineSource({
      id: 'visits',
      title: 'Visits',
      query: database.getCollection(VISITS).where('carerId', '==', subjectId),
      toRecords: (visit) => [toVisitRecord(visit)],
    }),
    defineSource({
      id: 'logs',
      title: 'Logs they recorded',
      query: buildGroupQuery(database, OBSERVATION_LOGS).where('authorId', '==', subjectId),
      toRecords: ({ recordedAt, type, correctsLogId }) => [
        { Time: recordedAt, Type: LOG_TYPE_LABELS[type], Correction: correctsLogId !== null },
      ],
    }),
    defineSource({
      id: 'alerts',
      title: 'Alerts',
      query: database.getCollection(ALERTS).where('carerId', '==', subjectId),
      toRecords: (alert) => [toAlertRecord(alert)],
    }),
  ];
}

function toDetailsRecord(staff: Staff): DataRecord {
  return {
    Name: staff.displayName,
    'E-mail': staff.email,
    Phone: staff.phone,
    Role: ROLE_LABELS[staff.role],
    Travel: TRAVEL_MODE_LABELS[staff.travelMode],
    Active: staff.active,
    Invited: staff.invitedAt,
    'First signed in': staff.joinedAt,
  };
}

function toVisitRecord(visit: Visit): DataRecord {
  const { id, arriveLat: lat, arriveLng: lng, managerEntry } = visit;
  return {
    'Planned start': visit.scheduledStart,
    'Planned end': visit.scheduledEnd,
    Status: VISIT_STATUS_LABELS[visit.status],
    Arrived: visit.arrivedAt,
    Left: visit.departedAt,
    'Location on arrival': lat === null || lng === null ? null : formatPosition({ lat, lng }, id),
    'Manager’s entry': managerEntry && MANAGER_ENTRY_LABELS[managerEntry.kind],
  };
}

function toAlertRecord(alert: Alert): DataRecord {
  const isAboutCarer = alert.category === 'sos' || alert.category === 'carer_overdue';
  return {
    Raised: alert.createdAt,
    Kind: ALERT_CATEGORY_LABELS[alert.category],
    Location: alert.position && formatPosition(alert.position, alert.visitId),
    'Battery (%)': alert.batteryPercent,
    Acknowledged: alert.ackAt,
    Resolved: alert.resolvedAt,
    'What was done': isAboutCarer ? alert.resolutionNote : null,
  };
}
