import { compact } from 'es-toolkit/array/compact';
import { unionBy } from 'es-toolkit/array/unionBy';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { CardList } from '@/src/components/shared/CardList';
import { useSession } from '@/src/context/SessionContext';
import type { ActiveCarer } from '@/src/domain/live-board/activeCarers';
import type { BoardTab, UnfinishedVisits } from '@/src/domain/live-board/boardVisits';
import type { Visit } from '@/src/domain/visits/visit';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { buildCompletedVisitsQuery } from '@/src/services/firestore/queries/liveBoard';

import { BoardEmptyState } from './BoardEmptyState';
import { BoardVisitItem } from './BoardVisitItem';
import { CarerListItem } from './CarerListItem';
import { useDayStart } from './useDayStart';

interface BoardListProps {
  tab: BoardTab;
  unfinishedVisits: UnfinishedVisits;
  carers: readonly ActiveCarer[];
  now: Date;
  header: ReactNode;
  onSelectCarer: (staffId: string) => void;
}

/** One list for every tab, so that the map in `header` is not mounted again when the tab changes. */
export function BoardList({
  tab,
  unfinishedVisits,
  carers,
  now,
  header,
  onSelectCarer,
}: BoardListProps) {
  const { database } = useSession();
  const dayStart = useDayStart();
  const completedQuery = usePagedQuery(
    tab === 'completed' ? buildCompletedVisitsQuery(database, dayStart) : null,
  );

  const visitsByUrgency = compact(carers.map((carer) => carer.visit));
  const visitsByTab = {
    ...unfinishedVisits,
    in_progress: unionBy(visitsByUrgency, unfinishedVisits.in_progress, (visit) => visit.id),
    completed: completedQuery.data,
  };
  const visits = visitsByTab[tab];

  function renderVisit(visit: Visit) {
    const carer = carers.find((candidate) => candidate.visit === visit);
    return carer ? (
      <CarerListItem carer={carer} now={now} onPress={() => onSelectCarer(carer.staffId)} />
    ) : (
      <BoardVisitItem visit={visit} now={now} />
    );
  }

  return (
    <CardList
      header={header}
      items={visits ?? []}
      getKey={(visit) => visit.id}
      renderItem={renderVisit}
      emptyState={
        visits ? <BoardEmptyState tab={tab} /> : <QueryPlaceholder queries={[completedQuery]} />
      }
      isLoadingMore={completedQuery.isLoadingMore}
      onEndReached={completedQuery.loadMore}
    />
  );
}
