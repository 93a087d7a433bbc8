import { lowerCase, upperFirst } from 'es-toolkit';

import { NOTIFICATIONS } from '@/src/domain/notifications/notification';
import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';
import { REJECTION_MESSAGES } from '@/src/domain/sync/rejection';
import {
  LATEST_POSITIONS,
  LOCATION_PINGS,
  type LocationPing,
} from '@/src/domain/tracking/locationPing';

import { defineSource, PAGE_SIZES, type DataRecord, type DataSource } from './dataSource';
import { formatPosition } from './formatPosition';
import type { SubjectContext } from './subjectContext';

/** What the staff member's phone sent and received. */
export function listStaffDeviceSources({ database, subjectId }: SubjectContext): DataSource[] {
  return [
    defineSource({
      id: 'notifications',
      title: 'Notifications',
      query: database.getSubcollection(NOTIFICATIONS, subjectId),
      // The notification of a message would reveal who is in a private conversation.
      toRecords: ({ kind, createdAt, title, body }) =>
        kind === 'message' ? [] : [{ Time: createdAt, Title: title, Text: body }],
    }),
    defineSource({
      id: 'latestPosition',
      title: 'Last known location',
      query: database.getCollection(LATEST_POSITIONS).where('staffId', '==', subjectId),
      toRecords: (position) => [
        { ...toPingRecord(position), 'Battery (%)': position.batteryPercent },
      ],
    }),
    defineSource({
      id: 'locationPings',
      title: 'Location history',
      query: database.getCollection(LOCATION_PINGS).where('staffId', '==', subjectId),
      pageSize: PAGE_SIZES.locationPing,
      toRecords: (ping) => [toPingRecord(ping)],
    }),
    defineSource({
      id: 'actionReceipts',
      title: 'Updates sent from their phone',
      query: database.getCollection(ACTION_RECEIPTS).where('staffId', '==', subjectId),
      toRecords: ({ createdAt, kind, receivedAt, rejectionReason }) => [
        {
          Time: createdAt,
          Update: upperFirst(lowerCase(kind)),
          Received: receivedAt,
          Outcome: rejectionReason ? REJECTION_MESSAGES[rejectionReason] : 'Accepted',
        },
      ],
    }),
  ];
}

function toPingRecord(ping: LocationPing): DataRecord {
  return {
    Time: ping.at,
    Location: formatPosition(ping, ping.visitId),
    'Accuracy (m)': Math.round(ping.accuracyM),
    'During a visit': ping.visitId !== null,
  };
}
