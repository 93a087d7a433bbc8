import { query, where } from 'firebase/firestore';

import { ASSESSMENTS } from '@/src/domain/clients/assessment';
import { CARE_PLANS } from '@/src/domain/clients/carePlan';
import { CLIENTS } from '@/src/domain/clients/client';
import { CLIENT_ACCESS, isAccessValid } from '@/src/domain/clients/clientAccess';
import { HANDOVER_NOTES } from '@/src/domain/clients/handoverNote';
import { LOG_FEEDS } from '@/src/domain/logs/logFeeds';
import { OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../../combineSubscriptions';
import { listenToServerDocument } from '../../firestore/listenToServerDocument';
import { listenWithRetry } from '../../firestore/listenWithRetry';
import { estimateServerTime, expireRecords } from '../syncStore';
import type { SubscriptionContext } from './context';
import { followFeed } from './followFeed';
import { mirrorQuery } from './mirrorQuery';
import { subscribeByKey } from './subscribeByKey';
import { updateTable } from './updateTable';

// The most records of each kind that are cached for one client.
const MAX_ASSESSMENTS = 50;
const MAX_HANDOVER_NOTES = 5;

/** Caches every client that the staff member may read, with their documents and recent logs. */
export function subscribeToClients(context: SubscriptionContext): Unsubscribe {
  const { database, store, clock, staffId } = context;

  return combineSubscriptions(
    mirrorQuery(context, {
      tableName: 'clientAccess',
      buildQuery: () => database.getSubcollection(CLIENT_ACCESS, staffId),
      onSynced: () => {
        expireRecords(store, clock);
      },
    }),
    subscribeByKey(
      store,
      ({ serverRecords }) => {
        const now = estimateServerTime(store, clock);
        return Object.values(serverRecords.clientAccess)
          .filter((access) => isAccessValid(access, now))
          .map((access) => access.id);
      },
      (clientId) => subscribeToClient(context, clientId),
    ),
  );
}

function subscribeToClient(context: SubscriptionContext, clientId: string): Unsubscribe {
  const { database, store } = context;
  const logs = database.getSubcollection(OBSERVATION_LOGS, clientId);
  const isInScope = (record: { clientId: string }) => record.clientId === clientId;

  return combineSubscriptions(
    listenWithRetry((onError) =>
      listenToServerDocument(
        database.getDocument(CLIENTS, clientId),
        (client) => {
          if (client) updateTable(store, 'clients', [client]);
          else updateTable(store, 'clients', [], [clientId]);
        },
        onError,
      ),
    ),
    followFeed(context, {
      tableName: 'carePlans',
      source: database.getSubcollection(CARE_PLANS, clientId),
      timeField: 'updatedAt',
      maxCount: 1,
      isInScope,
    }),
    followFeed(context, {
      tableName: 'assessments',
      source: database.getSubcollection(ASSESSMENTS, clientId),
      timeField: 'updatedAt',
      maxCount: MAX_ASSESSMENTS,
      isInScope,
    }),
    followFeed(context, {
      tableName: 'handoverNotes',
      source: database.getSubcollection(HANDOVER_NOTES, clientId),
      timeField: 'receivedAt',
      maxCount: MAX_HANDOVER_NOTES,
      isInScope,
    }),
    ...LOG_FEEDS.map(({ types, maxCount }) =>
      followFeed(context, {
        tableName: 'observationLogs',
        source: query(logs, where('type', 'in', types)),
        timeField: 'receivedAt',
        maxCount,
        isInScope: (log) => isInScope(log) && types.includes(log.type),
      }),
    ),
  );
}
