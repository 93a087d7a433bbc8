import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SosBanner } from '@/src/components/live/SosBanner';
import { NotificationPermissionBanner } from '@/src/components/notifications/NotificationPermissionBanner';
import { Screen } from '@/src/components/shared/Screen';
import { ListSkeleton, Skeleton } from '@/src/components/shared/Skeleton';
import { BOARD_REFRESH_INTERVAL_MS, type BoardTab } from '@/src/domain/live-board/boardVisits';
import { formatLongDay } from '@/src/domain/time/format';
import { useKeepAwakeWhileFocused } from '@/src/hooks/useKeepAwakeWhileFocused';
import { useNow, useToday } from '@/src/hooks/useNow';

import { BoardList } from './BoardList';
import { BOARD_MAP_HEIGHT, BoardMap } from './BoardMap';
import { BoardTabs } from './BoardTabs';
import { MyVisitsButton } from './MyVisitsButton';
import { SelectedCarersSheet } from './SelectedCarersSheet';
import { useActiveCarers } from './useActiveCarers';
import { useBoardVisits } from './useBoardVisits';
import { useCarerSelection } from './useCarerSelection';

export function LiveBoardScreen() {
  const today = useToday();
  const now = useNow(useIsFocused() ? BOARD_REFRESH_INTERVAL_MS : 60_000);
  const [tab, setTab] = useState<BoardTab>('in_progress');
  const { carers, visitsInProgress, sosAlerts, queries: carerQueries } = useActiveCarers(now);
  const { board, queries: visitQueries } = useBoardVisits(visitsInProgress, now);
  const { selectedCarers, selectCarers } = useCarerSelection(carers);
  useKeepAwakeWhileFocused();

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title="Live board"
      subtitle={formatLongDay(today)}
      headerActions={<MyVisitsButton />}
    >
      <SosBanner sosAlerts={sosAlerts} now={now} />
      {board && carers ? (
        <BoardList
          tab={tab}
          unfinishedVisits={board.unfinishedVisits}
          carers={carers}
          now={now}
          onSelectCarer={(staffId) => selectCarers([staffId])}
          header={
            <>
              <NotificationPermissionBanner />
              <BoardTabs {...board} value={tab} onChange={setTab} />
              <BoardMap carers={carers} now={now} onSelect={selectCarers} />
            </>
          }
        />
      ) : (
        <QueryPlaceholder
          queries={[...carerQueries, ...visitQueries]}
          skeleton={<BoardSkeleton />}
        />
      )}
      <SelectedCarersSheet
        carers={selectedCarers}
        sosAlerts={sosAlerts}
        now={now}
        onSelect={selectCarers}
      />
    </Screen>
  );
}

function BoardSkeleton() {
  return (
    <>
      <Skeleton height={72} />
      <Skeleton height={BOARD_MAP_HEIGHT} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
