import { useState } from 'react';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Icon } from '@/src/design-system/Icon';
import { formatCount } from '@/src/domain/text/format';
import { formatDuration } from '@/src/domain/time/format';
import { sumWorkedMinutes } from '@/src/domain/visits/todaySchedule';
import type { Visit } from '@/src/domain/visits/visit';

import { TodayVisitItem } from './TodayVisitItem';

export function CompletedVisitsCard({ visits, now }: { visits: readonly Visit[]; now: Date }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <ListItem
        aria-expanded={isExpanded}
        leading={<IconCircle icon="check" tone="success" />}
        title={`${formatCount(visits.length, 'visit')} completed`}
        subtitle={`${formatDuration(sumWorkedMinutes(visits))} of care`}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="small" color="muted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        visits.map((visit) => <TodayVisitItem key={visit.id} visit={visit} now={now} />)}
    </ListCard>
  );
}
