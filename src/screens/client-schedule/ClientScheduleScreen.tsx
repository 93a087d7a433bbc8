import { sortBy } from 'es-toolkit/array/sortBy';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { RecordLoader } from '@/src/components/data/RecordLoader';
import { Button } from '@/src/components/shared/Button';
import { CardList } from '@/src/components/shared/CardList';
import { Chip } from '@/src/components/shared/Chip';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { VisitListItem } from '@/src/components/visits/VisitListItem';
import { useSession } from '@/src/context/SessionContext';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { getUnexpiredPause } from '@/src/domain/clients/clientPause';
import { formatPauseDates } from '@/src/domain/rota/formatSeries';
import { hasSeriesEnded } from '@/src/domain/rota/visitSeries';
import { formatRelativeDay } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useToday } from '@/src/hooks/useNow';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import {
  buildClientSeriesQuery,
  buildPlannedVisitsQuery,
} from '@/src/services/firestore/queries/rota';

import { PauseSheet } from './PauseSheet';
import { ResumeButton } from './ResumeButton';
import { SeriesItem } from './SeriesItem';

export function ClientScheduleScreen() {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <RecordLoader collection={CLIENTS} id={clientId} title="Schedule">
      {(client) => <ClientSchedule client={client} />}
    </RecordLoader>
  );
}

function ClientSchedule({ client }: { client: Client }) {
  const clientId = client.id;
  const { database } = useSession();
  const timeZone = useTimeZone();
  const today = useToday();
  const getStaffName = useGetStaffName();
  const seriesQuery = useLiveQuery(buildClientSeriesQuery(database, clientId));
  const visits = usePagedQuery(buildPlannedVisitsQuery(database, clientId));
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);

  if (!seriesQuery.data || !visits.data) {
    return (
      <Screen title="Schedule" subtitle={client.name}>
        <QueryPlaceholder queries={[seriesQuery, visits]} />
      </Screen>
    );
  }
  if (client.archived) {
    return (
      <Screen title="Schedule" subtitle={client.name}>
        <EmptyState
          icon="box-archive"
          tone="neutral"
          title="This client is archived"
          message="Restore them to plan visits."
        />
      </Screen>
    );
  }

  const pause = getUnexpiredPause(client, today);
  const currentSeries = seriesQuery.data.filter((series) => !hasSeriesEnded(series, today));
  const openPauseSheet = () => setIsPauseSheetOpen(true);
  const openVisitForm = () =>
    router.push({ pathname: '/planning/visits/new', params: { clientId } });

  return (
    <Screen
      isScrollable={false}
      title="Schedule"
      subtitle={client.name}
      headerActions={
        <IconButton variant="primary" icon="plus" label="Plan a visit" onPress={openVisitForm} />
      }
      footer={
        pause ? (
          <ResumeButton client={client} />
        ) : (
          visits.data.length > 0 && (
            <Button
              variant="secondary"
              icon="pause"
              label="Pause visits"
              onPress={openPauseSheet}
            />
          )
        )
      }
    >
      <CardList
        items={visits.data}
        getKey={(visit) => visit.id}
        onEndReached={visits.loadMore}
        isLoadingMore={visits.isLoadingMore}
        header={
          <>
            {pause && (
              <InlineMessage
                tone="warning"
                icon="pause"
                message={`Paused ${formatPauseDates(pause)}`}
                action={{ label: 'Change', onPress: openPauseSheet }}
              />
            )}
            {currentSeries.length > 0 && <SectionHeader title="Recurring visits" />}
            <ListCard>
              {sortBy(currentSeries, ['startTime']).map((series) => (
                <SeriesItem key={series.id} series={series} />
              ))}
            </ListCard>
            {visits.data.length > 0 && <SectionHeader title="Coming up" />}
          </>
        }
        emptyState={
          pause ? (
            <EmptyState
              icon="pause"
              tone="neutral"
              title="No visits while paused"
              message="Resume visits to see or change them."
            />
          ) : (
            <EmptyState
              icon="calendar-plus"
              title="No visits planned"
              message="Plan one visit, or a visit that repeats every week."
              action={{ label: 'Add a visit', onPress: openVisitForm }}
            />
          )
        }
        renderItem={(visit) => (
          <VisitListItem
            visit={visit}
            title={formatRelativeDay(toLocalDate(visit.scheduledStart, timeZone), today)}
            subtitle={visit.carerId && getStaffName(visit.carerId)}
            trailing={visit.carerId === null && <Chip tone="warning" label="No carer" />}
            onPress={() => router.push(`/planning/visits/${visit.id}`)}
          />
        )}
      />
      {isPauseSheetOpen && (
        <PauseSheet client={client} onClose={() => setIsPauseSheetOpen(false)} />
      )}
    </Screen>
  );
}
