import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';

import { SearchableList } from '@/src/components/data/SearchableList';
import { Avatar } from '@/src/components/shared/Avatar';
import { Chip } from '@/src/components/shared/Chip';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { FloatingButton } from '@/src/components/shared/FloatingButton';
import { ListItem } from '@/src/components/shared/ListItem';
import type { Option } from '@/src/components/shared/option';
import { Screen } from '@/src/components/shared/Screen';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { useSession } from '@/src/context/SessionContext';
import { getAccountStatus } from '@/src/domain/staff/invitation';
import { ROLE_LABELS, type Staff } from '@/src/domain/staff/staff';
import { preventLineBreaks } from '@/src/domain/text/format';
import { buildStaffListQuery, type StaffFilter } from '@/src/services/firestore/queries/admin';

const FILTER_OPTIONS: Option<StaffFilter>[] = [
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'deactivated', label: 'Deactivated' },
];

/** The active list is never empty, because it contains the manager who views it. */
const EMPTY_STATES: Record<Exclude<StaffFilter, 'active'>, ComponentProps<typeof EmptyState>> = {
  invited: {
    icon: 'envelope-circle-check',
    tone: 'success',
    title: 'No invitations waiting',
    message: 'Someone you invite appears here until they first sign in.',
  },
  deactivated: {
    icon: 'user-slash',
    tone: 'neutral',
    title: 'Nobody is deactivated',
    message: 'Deactivate someone when they leave. Their records are kept here.',
  },
};

export function StaffListScreen() {
  const { database } = useSession();
  const [filter, setFilter] = useState<StaffFilter>('active');

  return (
    <Screen
      title="Staff"
      isScrollable={false}
      floatingButton={
        <FloatingButton label="Invite staff" onPress={() => router.push('/staff/new')} />
      }
    >
      <SearchableList
        searchLabel="Search staff"
        header={
          <SegmentedControl
            aria-label="Show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        }
        buildQuery={(searchText) => buildStaffListQuery(database, filter, searchText)}
        renderItem={(staff) => <StaffListItem staff={staff} />}
        emptyState={filter !== 'active' && <EmptyState {...EMPTY_STATES[filter]} />}
      />
    </Screen>
  );
}

function StaffListItem({ staff }: { staff: Staff }) {
  const roleLabel = ROLE_LABELS[staff.role];
  return (
    <ListItem
      leading={<Avatar name={staff.displayName} tone={staff.active ? undefined : 'neutral'} />}
      title={staff.displayName}
      subtitle={staff.phone ? `${roleLabel} · ${preventLineBreaks(staff.phone)}` : roleLabel}
      trailing={getAccountStatus(staff) === 'invited' && <Chip tone="warning" label="Invited" />}
      hasChevron
      onPress={() => router.push(`/staff/${staff.id}`)}
    />
  );
}
