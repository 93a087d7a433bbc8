import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { DateInput } from '@/src/components/form/DateInput';
import { FieldRow } from '@/src/components/form/FieldRow';
import { CarerSelectInput } from '@/src/components/rota/CarerSelectInput';
import { ClientSelectInput } from '@/src/components/rota/ClientSelectInput';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import type { LocalDate } from '@/src/domain/schema/fields';
import { getDayRange } from '@/src/domain/time/zonedTime';
import { useNow } from '@/src/hooks/useNow';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import { buildVisitRecordsQuery } from '@/src/services/firestore/queries/visitRecords';

import { VisitRecordItem } from './VisitRecordItem';

export function VisitRecordsScreen() {
  const { database } = useSession();
  const timeZone = useTimeZone();
  const now = useNow();
  const params = useLocalSearchParams<{ clientId?: string; carerId?: string }>();
  const [clientId, setClientId] = useState(params.clientId ?? null);
  const [carerId, setCarerId] = useState(params.carerId ?? null);
  const [date, setDate] = useState<LocalDate | null>(null);
  // A bound that followed the clock would restart the query, and the list would lose its pages.
  const [openedAt] = useState(now);

  const range = date ? getDayRange(date, timeZone) : { start: null, end: openedAt };
  const visitsQuery = usePagedQuery(
    buildVisitRecordsQuery(database, { clientId, carerId, ...range }),
  );
  const isFiltered = [clientId, carerId, date].some((filter) => filter !== null);

  function clearFilters(): void {
    setClientId(null);
    setCarerId(null);
    setDate(null);
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter"
      title="No visits match"
      message="Try another client, carer or date."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="clipboard-list"
      title="No visits yet"
      message="Each visit on the rota is listed here from its planned start."
    />
  );

  return (
    <Screen isScrollable={false} title="Visit records" subtitle="Latest first">
      <CardList
        header={
          <>
            <FieldRow>
              <ClientSelectInput
                label="Client"
                placeholder="All clients"
                value={clientId}
                onChange={setClientId}
                onClear={() => setClientId(null)}
              />
              <CarerSelectInput
                label="Carer"
                placeholder="All carers"
                value={carerId}
                onChange={setCarerId}
                onClear={() => setCarerId(null)}
              />
            </FieldRow>
            <DateInput
              label="Date"
              placeholder="Up to now"
              value={date}
              onChange={setDate}
              onClear={() => setDate(null)}
            />
          </>
        }
        items={visitsQuery.data ?? []}
        getKey={(visit) => visit.id}
        renderItem={(visit) => <VisitRecordItem visit={visit} now={now} />}
        emptyState={visitsQuery.data ? emptyState : <QueryPlaceholder queries={[visitsQuery]} />}
        isLoadingMore={visitsQuery.isLoadingMore}
        onEndReached={visitsQuery.loadMore}
      />
    </Screen>
  );
}
