import type { ComponentProps } from 'react';

import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';
import { useTimeZone } from '@/src/hooks/useProfile';

import { ListItem } from '../shared/ListItem';

interface VisitListItemProps extends Omit<ComponentProps<typeof ListItem>, 'leading'> {
  visit: Pick<Visit, 'scheduledStart' | 'scheduledEnd'>;
}

/** A list row that leads with the visit's start and end times. */
export function VisitListItem({ visit, ...listItemProps }: VisitListItemProps) {
  const timeZone = useTimeZone();
  return (
    <ListItem
      {...listItemProps}
      leading={
        <Column>
          <Text variant="bodyStrong">{toLocalTime(visit.scheduledStart, timeZone)}</Text>
          <Text variant="meta">{toLocalTime(visit.scheduledEnd, timeZone)}</Text>
        </Column>
      }
    />
  );
}
