import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { EmptyState } from '@/src/components/shared/EmptyState';
import type { BoardTab } from '@/src/domain/live-board/boardVisits';
import { VISITS } from '@/src/domain/visits/visit';
import { LATE_THRESHOLD_MINUTES } from '@/src/domain/visits/visitStatus';
import { useHasRecords } from '@/src/hooks/useHasRecords';
import { useIsOnline } from '@/src/hooks/useSyncState';

const EMPTY_STATES: Record<BoardTab, ComponentProps<typeof EmptyState>> = {
  in_progress: {
    icon: 'house',
    title: 'No visits in progress',
    message: 'A visit appears here when its carer starts it.',
  },
  late: {
    icon: 'clock',
    tone: 'success',
    title: 'Nobody is late',
    message: `A visit is late if it has not started ${LATE_THRESHOLD_MINUTES} minutes after its planned time.`,
  },
  missed: {
    icon: 'calendar-check',
    tone: 'success',
    title: 'No missed visits today',
    message: 'A visit is missed if it has not started by its planned end.',
  },
  completed: {
    icon: 'flag-checkered',
    title: 'None completed yet',
    message: 'Today’s visits appear here as carers end them.',
  },
};

export function BoardEmptyState({ tab }: { tab: BoardTab }) {
  const isNewAgency = useHasRecords(VISITS) === false;
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud"
        tone="warning"
        title="The board isn’t updating"
        message="It will catch up when you are back online."
      />
    );
  }
  if (!isNewAgency) return <EmptyState {...EMPTY_STATES[tab]} />;

  return (
    <EmptyState
      icon="list-check"
      title="No visits planned yet"
      message="Add your carers, clients and visits, and watch each day here."
      action={{ label: 'Start setting up', onPress: () => router.navigate('/admin') }}
    />
  );
}
