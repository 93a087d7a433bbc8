import { mapValues } from 'es-toolkit/object/mapValues';
import { router, useLocalSearchParams } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { getDayRange } from '@/src/domain/time/zonedTime';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import { buildAuditEventsQuery } from '@/src/services/firestore/queries/privacy';

import { AuditEventItem } from './AuditEventItem';
import { AuditFilters } from './AuditFilters';
import { auditParamsSchema } from './auditParams';

export function AuditLogScreen() {
  const { database } = useSession();
  const timeZone = useTimeZone();
  const params = auditParamsSchema.parse(useLocalSearchParams());
  const range = params.date ? getDayRange(params.date, timeZone) : undefined;
  const events = usePagedQuery(buildAuditEventsQuery(database, { ...params, range }));

  const isFiltered = Object.values(params).some(Boolean);
  const clearFilters = () => router.setParams(mapValues(params, () => undefined));
  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter"
      title="No changes match"
      message="Try another kind, date, manager or client."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="list"
      tone="neutral"
      title="No changes yet"
      message="Every change that a manager makes is listed here, and nobody can edit or remove it."
    />
  );

  return (
    <Screen isScrollable={false} title="Audit log" subtitle="Managers’ changes, latest first">
      <CardList
        header={<AuditFilters params={params} />}
        items={events.data ?? []}
        getKey={(event) => event.id}
        renderItem={(event) => <AuditEventItem event={event} />}
        emptyState={events.data ? emptyState : <QueryPlaceholder queries={[events]} />}
        isLoadingMore={events.isLoadingMore}
        onEndReached={events.loadMore}
      />
    </Screen>
  );
}
