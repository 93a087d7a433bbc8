import { router } from 'expo-router';

import { MenuGrid } from '@/src/components/shared/MenuGrid';
import { MenuTile } from '@/src/components/shared/MenuTile';
import type { Visit } from '@/src/domain/visits/visit';

const LINKS = [
  { path: 'care-plan', label: 'Care plan', icon: 'clipboard-list', tone: 'info' },
  { path: 'assessments', label: 'Assessments', icon: 'file-shield', tone: 'purple' },
  { path: 'logs', label: 'Logs', icon: 'heart-pulse', tone: 'teal' },
  { path: 'map', label: 'Map', icon: 'map-location-dot', tone: 'success' },
] as const;

export function VisitLinks({ visit }: { visit: Visit }) {
  return (
    <MenuGrid columnCount={4}>
      {LINKS.map(({ path, ...appearance }) => (
        <MenuTile
          key={path}
          {...appearance}
          onPress={() => router.push(`/visits/${visit.id}/${path}`)}
        />
      ))}
    </MenuGrid>
  );
}
