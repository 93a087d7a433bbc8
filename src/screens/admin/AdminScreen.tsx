import { router } from 'expo-router';

import { Avatar } from '@/src/components/shared/Avatar';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { MenuGrid } from '@/src/components/shared/MenuGrid';
import { MenuTile } from '@/src/components/shared/MenuTile';
import { Screen } from '@/src/components/shared/Screen';
import { Touchable } from '@/src/components/shared/Touchable';
import { useSession } from '@/src/context/SessionContext';
import { spacing } from '@/src/design-system/tokens';
import { formatCount } from '@/src/domain/text/format';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useProfile } from '@/src/hooks/useProfile';
import { buildClientListQuery } from '@/src/services/firestore/queries/admin';

import { SetupChecklist } from './SetupChecklist';

const TILES = [
  { route: '/clients', label: 'Clients', icon: 'house-user', tone: 'purple' },
  { route: '/staff', label: 'Staff', icon: 'user-nurse', tone: 'teal' },
  { route: '/visit-records', label: 'Visit records', icon: 'clipboard-check', tone: 'info' },
  { route: '/timesheets', label: 'Timesheets', icon: 'clock', tone: 'success' },
  { route: '/invoicing', label: 'Invoicing', icon: 'file-invoice', tone: 'warning' },
  { route: '/import', label: 'Import', icon: 'file-import', tone: 'info' },
  { route: '/audit-log', label: 'Audit log', icon: 'list', tone: 'neutral' },
  { route: '/privacy', label: 'Privacy', icon: 'shield-halved', tone: 'purple' },
  { route: '/settings', label: 'Settings', icon: 'gear', tone: 'neutral' },
] as const;

export function AdminScreen() {
  const { staff, organisation } = useProfile();

  return (
    <Screen
      isTabRoot
      title="Admin"
      subtitle={organisation.name}
      headerActions={
        <Touchable
          aria-label="Account"
          hitSlop={spacing.xs}
          onPress={() => router.push('/account')}
        >
          <Avatar name={staff.displayName} />
        </Touchable>
      }
    >
      <SetupChecklist />
      <MissingPinNotice />
      <MenuGrid>
        {TILES.map(({ route, ...appearance }) => (
          <MenuTile key={route} {...appearance} onPress={() => router.push(route)} />
        ))}
      </MenuGrid>
    </Screen>
  );
}

function MissingPinNotice() {
  const { database } = useSession();
  const { data: clients, hasMore } = usePagedQuery(buildClientListQuery(database, 'needs_pin'));
  if (!clients?.length) return null;

  const subject = formatCount(clients.length, 'client needs', 'clients need');
  return (
    <InlineMessage
      tone="warning"
      icon="location-dot"
      message={`${hasMore ? 'At least ' : ''}${subject} a map pin`}
      action={{ label: 'Review', onPress: () => router.push('/clients?filter=needs_pin') }}
    />
  );
}
