import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { MenuGrid } from '@/src/components/shared/MenuGrid';
import { MenuTile } from '@/src/components/shared/MenuTile';
import type { Visit } from '@/src/domain/visits/visit';
import { useCachedCarePlan } from '@/src/hooks/useCachedCarePlan';

const LINKS = [
  { path: 'care-plan', label: 'Care plan', icon: 'clipboard-list', tone: 'info' },
  { path: 'assessments', label: 'Assessments', icon: 'file-shield', tone: 'purple' },
  { path: 'logs', label: 'Logs', icon: 'heart-pulse', tone: 'teal' },
  { path: 'map', label: 'Map', icon: 'map-location-dot', tone: 'success' },
] as const;

export function VisitLinks({ visit }: { visit: Visit }) {
  const { update } = useCachedCarePlan(visit.clientId);
  const openLink = (path: string) => router.push(`/visits/${visit.id}/${path}`);

  return (
    <>
      {update && (
        <InlineMessage
          tone={update.isRecent ? 'warning' : 'neutral'}
          icon="pen"
          message={`Care plan updated ${update.period}`}
          action={{ label: 'Read', onPress: () => openLink('care-plan') }}
        />
      )}
      <MenuGrid columnCount={4}>
        {LINKS.map(({ path, ...appearance }) => (
          <MenuTile key={path} {...appearance} onPress={() => openLink(path)} />
        ))}
      </MenuGrid>
    </>
  );
}
