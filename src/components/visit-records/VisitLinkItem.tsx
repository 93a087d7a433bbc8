import { router } from 'expo-router';

import { formatVisitTime } from '@/src/domain/visit-records/formatVisitTime';
import type { Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useTimeZone } from '@/src/hooks/useProfile';

import { IconCircle } from '../shared/IconCircle';
import { ListItem } from '../shared/ListItem';
import { VisitStatusChip } from '../visits/VisitStatusChip';

/** A row that opens the record of `visit`. */
export function VisitLinkItem({ title, visit, now }: { title: string; visit: Visit; now: Date }) {
  return (
    <ListItem
      leading={<IconCircle size="large" icon="clipboard-list" />}
      title={title}
      subtitle={formatVisitTime(visit, now, useTimeZone())}
      trailing={<VisitStatusChip status={getVisitStatus(visit, now)} />}
      onPress={() => router.push(`/visit-records/${visit.id}`)}
    />
  );
}
