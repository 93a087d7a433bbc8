import { Card } from '@/src/components/shared/Card';
import { Chip } from '@/src/components/shared/Chip';
import { Statistic, StatisticRow } from '@/src/components/shared/Statistic';
import { Column, Row } from '@/src/design-system/layout';
import { getAvailabilityRange } from '@/src/domain/availability/availability';
import { formatAvailabilityRange } from '@/src/domain/rota/formatRota';
import { sumTravelMinutes, type CarerDay, type RotaDay } from '@/src/domain/rota/rotaDay';
import { getTimelineScale } from '@/src/domain/rota/timeline';
import { formatDuration } from '@/src/domain/time/format';
import { useTimeZone } from '@/src/hooks/useProfile';

import { Timeline, TimelineAxis } from './Timeline';

export function CarerDaySummary({ carerDay, rotaDay }: { carerDay: CarerDay; rotaDay: RotaDay }) {
  const timeZone = useTimeZone();
  const scale = getTimelineScale(rotaDay, timeZone);
  const ownEntries = carerDay.dayAvailability.filter((entry) => entry.markedBy === null);

  return (
    <Card>
      {carerDay.dayVisits.length > 0 && (
        <StatisticRow>
          <Statistic label="Visits" value={String(carerDay.dayVisits.length)} />
          <Statistic label="Care" value={formatDuration(carerDay.plannedMinutes)} />
          <Statistic
            label="Est. travel"
            value={formatDuration(sumTravelMinutes(carerDay, rotaDay.clientsById))}
          />
        </StatisticRow>
      )}
      <Column gap="xs">
        <Timeline carerDay={carerDay} scale={scale} />
        <TimelineAxis scale={scale} />
      </Column>
      {ownEntries.length > 0 && (
        <Row gap="xs" wrap>
          {ownEntries.map((entry) => {
            const hours = formatAvailabilityRange(getAvailabilityRange(entry, timeZone), timeZone);
            return entry.kind === 'available' ? (
              <Chip key={entry.id} tone="success" label={`Available ${hours}`} />
            ) : (
              <Chip key={entry.id} label={`Unavailable ${hours}`} />
            );
          })}
        </Row>
      )}
    </Card>
  );
}
