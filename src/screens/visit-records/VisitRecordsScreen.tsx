import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { DateInput } from '@/src/components/form/DateInput';
import { CarerSelectInput } from '@/src/components/rota/CarerSelectInput';
import { ClientSelectInput } from '@/src/components/rota/ClientSelectInput';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { getDayRange } from '@/src/domain/time/zonedTime';
import { useNow } from '@/src/hooks/useNow';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import { buildVisitRecordsQuery } from '@/src/services/firestore/queries/visitRecords';

import { VisitRecordItem } from './VisitRecordItem';

type FilterName = 'clientId' | 'carerId' | 'date';

/** Returns the handlers of an input whose value is the route parameter `name`. */
function createFilterHandlers(name: FilterName) {
  return {
    onChange: (value: string) => router.setParams({ [name]: value }),
    onClear: () => router.setParams({ [name]: undefined }),
  };
}

function clearFilters(): void {
  router.setParams({ clientId: undefined, carerId: undefined, date: undefined });
}

export function VisitRecordsScreen() {
  const { database } = useSession();
  const timeZone = useTimeZone();
  const now = useNow();
  const {
    clientId = null,
    carerId = null,
    date = null,
  } = useLocalSearchParams<Partial<Record<FilterName, string>>>();
  // A bound that followed the clock would restart the query, and the list would lose its pages.
  const [openedAt] = useState(now);

  const range = date ? getDayRange(date, timeZone) : { start: null, end: openedAt };
  const visitsQuery = usePagedQuery(
    buildVisitRecordsQuery(database, { clientId, carerId, ...range }),
  );
  const isFiltered = [clientId, carerId, date].some((filter) => filter !== null);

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
            <ClientSelectInput
              isArchivedListed
              isLabelHidden
              label="Client"
              placeholder="All clients"
              value={clientId}
              {...createFilterHandlers('clientId')}
            />
            <CarerSelectInput
              isInactiveListed
              isLabelHidden
              label="Carer"
              placeholder="All carers"
              value={carerId}
              {...createFilterHandlers('carerId')}
            />
            <DateInput
              isLabelHidden
              label="Date"
              placeholder="All dates so far"
              value={date}
              {...createFilterHandlers('date')}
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
