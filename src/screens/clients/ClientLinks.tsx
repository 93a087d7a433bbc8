import { router } from 'expo-router';

import { MenuGrid } from '@/src/components/shared/MenuGrid';
import { MenuTile } from '@/src/components/shared/MenuTile';
import type { Client } from '@/src/domain/clients/client';
import { getDestination } from '@/src/domain/clients/destination';
import { useExternalApps } from '@/src/hooks/useExternalApps';

const SUBPAGES = [
  { path: 'care-plan', label: 'Care plan', icon: 'clipboard-list', tone: 'info' },
  { path: 'assessments', label: 'Assessments', icon: 'file-shield', tone: 'purple' },
  { path: 'logs', label: 'Logs', icon: 'heart-pulse', tone: 'teal' },
  { path: 'schedule', label: 'Schedule', icon: 'calendar-days', tone: 'warning' },
] as const;

export function ClientLinks({ client }: { client: Client }) {
  const externalApps = useExternalApps();
  return (
    <MenuGrid>
      {SUBPAGES.map(({ path, ...appearance }) => (
        <MenuTile
          key={path}
          {...appearance}
          onPress={() => router.push(`/clients/${client.id}/${path}`)}
        />
      ))}
      <MenuTile
        label="Visit records"
        icon="clipboard-check"
        onPress={() => router.push(`/visit-records?clientId=${client.id}`)}
      />
      <MenuTile
        label="Directions"
        icon="map-location-dot"
        tone="success"
        onPress={() => externalApps.openDirections(getDestination(client))}
      />
    </MenuGrid>
  );
}
