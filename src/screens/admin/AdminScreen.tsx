import { router } from 'expo-router';

import { Avatar } from '@/src/components/shared/Avatar';
import { MenuGrid } from '@/src/components/shared/MenuGrid';
import { MenuTile } from '@/src/components/shared/MenuTile';
import { Screen } from '@/src/components/shared/Screen';
import { Touchable } from '@/src/components/shared/Touchable';
import { spacing } from '@/src/design-system/tokens';
import { useProfile } from '@/src/hooks/useProfile';

import { MissingPinCountNotice } from './MissingPinCountNotice';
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
      <MissingPinCountNotice />
      <MenuGrid>
        {TILES.map(({ route, ...appearance }) => (
          <MenuTile key={route} {...appearance} onPress={() => router.push(route)} />
        ))}
      </MenuGrid>
    </Screen>
  );
}
