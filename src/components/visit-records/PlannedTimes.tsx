import { formatDuration } from '@/src/domain/time/format';
import {
  formatInTimeZone,
  toLocalDate,
  toLocalTime,
  type TimeRange,
} from '@/src/domain/time/zonedTime';
import { getRoundedMinutes } from '@/src/domain/visits/visit';
import { useTimeZone } from '@/src/hooks/useProfile';

import { Statistic, StatisticRow } from '../shared/Statistic';

export function PlannedTimes({ start, end }: TimeRange) {
  const timeZone = useTimeZone();
  const isOvernight = toLocalDate(start, timeZone) !== toLocalDate(end, timeZone);
  const endLabel = isOvernight ? `Until ${formatInTimeZone(end, timeZone, 'EEE')}` : 'Until';
  return (
    <StatisticRow>
      <Statistic label="From" value={toLocalTime(start, timeZone)} />
      <Statistic label={endLabel} value={toLocalTime(end, timeZone)} />
      <Statistic label="Planned" value={formatDuration(getRoundedMinutes(start, end))} />
    </StatisticRow>
  );
}
