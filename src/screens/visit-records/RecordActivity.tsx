import { orderBy } from 'es-toolkit/array/orderBy';
import { router } from 'expo-router';

import { ALERT_APPEARANCES } from '@/src/components/alerts/alertAppearance';
import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { AlertStatusChip } from '@/src/components/live/AlertStatusChip';
import { LogListItem } from '@/src/components/logs/LogListItem';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { ListSkeleton } from '@/src/components/shared/Skeleton';
import { useSession } from '@/src/context/SessionContext';
import { ALERT_CATEGORY_LABELS } from '@/src/domain/alerts/alert';
import { toLogEntries } from '@/src/domain/logs/logEntries';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import type { Visit } from '@/src/domain/visits/visit';
import { hasStarted } from '@/src/domain/visits/visitStatus';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import {
  buildVisitAlertsQuery,
  buildVisitLogsQuery,
} from '@/src/services/firestore/queries/visitRecords';

/** The logs and alerts of `visit`. Neither needs a started visit. */
export function RecordActivity({ visit, now }: { visit: Visit; now: Date }) {
  const { database } = useSession();
  const timeZone = useTimeZone();
  const logsQuery = useLiveQuery(buildVisitLogsQuery(database, visit));
  const alertsQuery = useLiveQuery(buildVisitAlertsQuery(database, visit));
  if (!logsQuery.data || !alertsQuery.data) {
    return (
      <QueryPlaceholder
        queries={[logsQuery, alertsQuery]}
        skeleton={<ListSkeleton rowCount={1} />}
      />
    );
  }

  const logEntries = toLogEntries(logsQuery.data);
  const alerts = orderBy(alertsQuery.data, ['createdAt'], ['desc']);
  return (
    <>
      {(logEntries.length > 0 || hasStarted(visit.status)) && (
        <>
          <SectionHeader title="Logs" />
          {logEntries.length === 0 && (
            <InlineMessage icon="notes-medical" message="Nothing has been logged for this visit." />
          )}
          <ListCard>
            {logEntries.map((entry) => (
              <LogListItem key={entry.log.id} entry={entry} />
            ))}
          </ListCard>
        </>
      )}
      {alerts.length > 0 && <SectionHeader title="Alerts" />}
      <ListCard>
        {alerts.map((alert) => (
          <ListItem
            key={alert.id}
            leading={<IconCircle {...ALERT_APPEARANCES[alert.category]} />}
            title={ALERT_CATEGORY_LABELS[alert.category]}
            subtitle={formatRelativeDateTime(alert.createdAt, now, timeZone)}
            trailing={<AlertStatusChip status={alert.status} />}
            onPress={() => router.push(`/alerts/${alert.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
