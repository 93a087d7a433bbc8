import { router } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { CardList } from '@/src/components/shared/CardList';
import { Chip } from '@/src/components/shared/Chip';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { ListItem } from '@/src/components/shared/ListItem';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { formatDateWithYear } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';
import { buildCarePlanHistoryQuery } from '@/src/services/firestore/queries/careRecords';

export function CarePlanHistoryScreen() {
  const { database } = useSession();
  const { clientId, clientName } = useRouteClientName();
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const versions = usePagedQuery(buildCarePlanHistoryQuery(database, clientId));

  return (
    <Screen title="Version history" subtitle={clientName} isScrollable={false}>
      <CardList
        items={versions.data ?? []}
        getKey={({ id }) => id}
        renderItem={({ version, updatedAt, updatedBy }, index) => (
          <ListItem
            hasChevron
            leading={<IconCircle icon="clipboard-list" tone={index === 0 ? 'info' : 'neutral'} />}
            title={`Version ${version}`}
            subtitle={`${formatDateWithYear(toLocalDate(updatedAt, timeZone))} · ${getStaffName(updatedBy)}`}
            trailing={index === 0 && <Chip tone="success" label="Current" />}
            onPress={() => router.push(`/clients/${clientId}/care-plan/versions/${version}`)}
          />
        )}
        emptyState={
          versions.data ? (
            <EmptyState
              icon="clock-rotate-left"
              title="No versions yet"
              message="Each time the care plan is saved, a version is kept here."
            />
          ) : (
            <QueryPlaceholder queries={[versions]} />
          )
        }
        isLoadingMore={versions.isLoadingMore}
        onEndReached={versions.loadMore}
      />
    </Screen>
  );
}
