import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import { getWeightLossPeriodStart } from '@/src/domain/logs/healthConcern';
import { isCacheTruncated } from '@/src/domain/logs/logFeeds';
import type { LogType, ObservationLog } from '@/src/domain/logs/observationLog';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useRecords } from '@/src/hooks/useRecords';
import { buildRecentLogsQuery } from '@/src/services/firestore/queries/careRecords';

/**
 * Returns the logs that a new one of `type` is compared with. The cache holds only a month of daily
 * weights, so the rest of the period is added once the server has sent it.
 */
export function useEarlierLogs(clientId: string, type: LogType): ObservationLog[] {
  const { clock } = useServices();
  const { database } = useSession();
  const [periodStart] = useState(() => getWeightLossPeriodStart(clock.getNow()));
  const cachedLogs = useRecords(
    'observationLogs',
    (log) => log.clientId === clientId && log.type === type,
  );
  const needsOlderLogs = type === 'weight' && isCacheTruncated(cachedLogs, type);
  const { data: serverLogs = [] } = useLiveQuery(
    needsOlderLogs ? buildRecentLogsQuery(database, clientId, type, periodStart) : null,
  );
  return uniqBy([...cachedLogs, ...serverLogs], (log) => log.id);
}
