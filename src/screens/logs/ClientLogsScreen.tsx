import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { LogListItem } from '@/src/components/logs/LogListItem';
import { CardList } from '@/src/components/shared/CardList';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { toLogEntries } from '@/src/domain/logs/logEntries';
import { getTrendStart } from '@/src/domain/logs/logTrend';
import type { ObservationLog } from '@/src/domain/logs/observationLog';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useToday } from '@/src/hooks/useNow';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';
import {
  buildLogsQuery,
  buildRecentLogsQuery,
  MAX_RECENT_LOG_COUNT,
} from '@/src/services/firestore/queries/careRecords';

import { LogCorrectionSheet } from './LogCorrectionSheet';
import { DEFAULT_LOG_TYPE, LogTypeControl } from './LogTypeControl';
import { NoLogs } from './NoLogs';
import { TrendCard } from './TrendCard';

/** A manager's view of all the logs of one client. */
export function ClientLogsScreen() {
  const { database } = useSession();
  const { clientId, clientName } = useRouteClientName();
  const trendStart = getTrendStart(useToday(), useTimeZone());
  const [type, setType] = useState(DEFAULT_LOG_TYPE);
  const [logToCorrect, setLogToCorrect] = useState<ObservationLog | null>(null);

  const pages = usePagedQuery(buildLogsQuery(database, clientId, type));
  // The chart needs every log of its period, however few pages are loaded.
  const recent = useLiveQuery(buildRecentLogsQuery(database, clientId, type, trendStart));
  // Includes the manager's own corrections that are still queued.
  const localCorrections = useRecords('observationLogs', (log) => log.correctsLogId !== null);

  const pageLogs = [...(pages.data ?? []), ...localCorrections];
  return (
    <Screen title="Logs" subtitle={clientName} isScrollable={false}>
      <LogTypeControl value={type} onChange={setType} />
      <CardList
        key={type}
        items={toLogEntries(pageLogs)}
        getKey={({ log }) => log.id}
        renderItem={(entry) => (
          <LogListItem entry={entry} onCorrect={() => setLogToCorrect(entry.log)} />
        )}
        header={
          recent.data &&
          pages.data?.length !== 0 && (
            <TrendCard
              type={type}
              entries={toLogEntries(uniqBy([...recent.data, ...pageLogs], (log) => log.id))}
              isTruncated={recent.data.length === MAX_RECENT_LOG_COUNT}
            />
          )
        }
        emptyState={
          pages.data ? <NoLogs type={type} /> : <QueryPlaceholder queries={[pages, recent]} />
        }
        isLoadingMore={pages.isLoadingMore}
        onEndReached={pages.loadMore}
      />
      {logToCorrect && (
        <LogCorrectionSheet log={logToCorrect} onClose={() => setLogToCorrect(null)} />
      )}
    </Screen>
  );
}
