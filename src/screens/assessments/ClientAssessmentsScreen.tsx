import { router } from 'expo-router';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { FloatingButton } from '@/src/components/shared/FloatingButton';
import { Screen } from '@/src/components/shared/Screen';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { useSession } from '@/src/context/SessionContext';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';
import { buildAssessmentsQuery } from '@/src/services/firestore/queries/careRecords';

import { AssessmentListItem } from './AssessmentListItem';

const FILTER_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'archived', label: 'Archived' },
] as const;

const EMPTY_STATES = {
  current: {
    icon: 'file-shield',
    tone: 'purple',
    title: 'No assessments yet',
    message: 'Add the ones that carers should read, such as falls risk or moving and handling.',
  },
  archived: {
    icon: 'box-archive',
    tone: 'neutral',
    title: 'Nothing is archived',
    message: 'Archive an assessment when a newer one replaces it.',
  },
} as const;

export function ClientAssessmentsScreen() {
  const { database } = useSession();
  const { clientId, clientName } = useRouteClientName();
  const [filter, setFilter] = useState<keyof typeof EMPTY_STATES>('current');
  const assessments = usePagedQuery(
    buildAssessmentsQuery(database, clientId, filter === 'archived'),
  );
  const basePath = `/clients/${clientId}/assessments`;

  return (
    <Screen
      title="Assessments"
      subtitle={clientName}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          icon="plus"
          label="Add assessment"
          onPress={() => router.push(`${basePath}/new`)}
        />
      }
    >
      <SegmentedControl
        aria-label="Show"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <CardList
        items={assessments.data ?? []}
        getKey={({ id }) => id}
        renderItem={(assessment) => (
          <AssessmentListItem
            assessment={assessment}
            onPress={() => router.push(`${basePath}/${assessment.id}`)}
          />
        )}
        emptyState={
          assessments.data ? (
            <EmptyState {...EMPTY_STATES[filter]} />
          ) : (
            <QueryPlaceholder queries={[assessments]} />
          )
        }
        isLoadingMore={assessments.isLoadingMore}
        onEndReached={assessments.loadMore}
      />
    </Screen>
  );
}
