import { router } from 'expo-router';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { formatLongDay } from '@/src/domain/time/format';

import { CoverStep } from './CoverStep';
import { CoverSummary } from './CoverSummary';
import { useCoverVisits } from './useCoverVisits';

/** Steps through the visits that need cover, in time order. */
export function FindCoverScreen() {
  const { date, carerId, rotaDay, queries, visits } = useCoverVisits();
  // The reply to an assignment can arrive before the listener's update.
  const [assignedIds, setAssignedIds] = useState<string[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  if (!rotaDay) {
    return (
      <Screen title="Find cover" subtitle={formatLongDay(date)}>
        <QueryPlaceholder queries={queries} />
      </Screen>
    );
  }

  const uncoveredVisits = visits.filter(({ id }) => !assignedIds.includes(id));
  const remainingVisits = uncoveredVisits.filter(({ id }) => !skippedIds.includes(id));
  const [visit] = remainingVisits;
  if (!visit) {
    return (
      <CoverSummary
        rotaDay={rotaDay}
        carerId={carerId}
        skippedCount={uncoveredVisits.length}
        onRestart={() => setSkippedIds([])}
      />
    );
  }

  const handledCount = assignedIds.length + skippedIds.length;
  return (
    <CoverStep
      key={visit.id}
      visit={visit}
      rotaDay={rotaDay}
      subtitle={`Visit ${handledCount + 1} of ${handledCount + remainingVisits.length}`}
      notice={
        uncoveredVisits.length > 1 && (
          <InlineMessage
            tone="info"
            icon="wand-magic-sparkles"
            message={`Suggest carers for all ${uncoveredVisits.length}`}
            action={{
              label: 'Cover all',
              onPress: () =>
                router.push({ pathname: '/planning/cover/all', params: { date, carerId } }),
            }}
          />
        )
      }
      onAssigned={() => setAssignedIds((ids) => [...ids, visit.id])}
      onSkip={() => setSkippedIds((ids) => [...ids, visit.id])}
    />
  );
}
