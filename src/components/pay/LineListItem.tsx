import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { formatMiles } from '@/src/domain/geo/formatDistance';
import { formatHours } from '@/src/domain/pay/formatPay';
import type { TimesheetLine } from '@/src/domain/pay/timesheetLine';
import { formatTimeRange } from '@/src/domain/time/format';
import { useTimeZone } from '@/src/hooks/useProfile';

import { ListItem } from '../shared/ListItem';
import { DayLabel } from './DayLabel';

interface LineListItemProps {
  line: TimesheetLine;
  /** Undefined if the user cannot read the client. */
  clientName: string | undefined;
  onPress?: () => void;
}

export function LineListItem({ line, clientName = 'Care visit', onPress }: LineListItemProps) {
  const times = formatTimeRange(line.arrivedAt, line.departedAt, useTimeZone());
  return (
    <ListItem
      leading={<DayLabel date={line.date} />}
      title={clientName}
      subtitle={
        <Column>
          <Text variant="meta">{times}</Text>
          {line.travelMeters > 0 && (
            <Text variant="meta">{`${formatHours(line.travelMinutes)} travel · ${formatMiles(line.travelMeters)}`}</Text>
          )}
          {line.isUnderReview && (
            <Text variant="metaStrong" tone="warning">
              Waiting to be checked
            </Text>
          )}
        </Column>
      }
      trailing={<Text variant="bodyStrong">{formatHours(line.workedMinutes)}</Text>}
      onPress={onPress}
    />
  );
}
