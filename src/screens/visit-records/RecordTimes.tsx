import { Card } from '@/src/components/shared/Card';
import { Chip } from '@/src/components/shared/Chip';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { PlannedTimes } from '@/src/components/visit-records/PlannedTimes';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { isCarerOverdue } from '@/src/domain/alerts/serverAlert';
import type { Client } from '@/src/domain/clients/client';
import { formatDuration } from '@/src/domain/time/format';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import {
  formatArrivalDistance,
  formatPunctuality,
  formatTimingCaveat,
} from '@/src/domain/visit-records/formatAttendance';
import { getPlannedMinutes, getRoundedMinutes, type Visit } from '@/src/domain/visits/visit';
import { LATE_THRESHOLD_MINUTES } from '@/src/domain/visits/visitStatus';
import { useTimeZone } from '@/src/hooks/useProfile';

interface RecordTimesProps {
  visit: Visit;
  client: Client | undefined;
  now: Date;
}

/** The actual times of `visit` above the planned ones, and the evidence for them. */
export function RecordTimes({ visit, client, now }: RecordTimesProps) {
  const timeZone = useTimeZone();
  const { scheduledStart, scheduledEnd, arrivedAt, departedAt } = visit;
  if (!arrivedAt) {
    return (
      <Card>
        <PlannedTimes start={scheduledStart} end={scheduledEnd} />
      </Card>
    );
  }

  const formatTime = (instant: Date) => toLocalTime(instant, timeZone);
  const distance = client && formatArrivalDistance(visit, client);
  const caveat = formatTimingCaveat(visit);

  return (
    <Card>
      <Row wrap gap="sm" align="flex-start" justify="space-between">
        <ActualAndPlanned
          label="Arrived"
          actual={formatTime(arrivedAt)}
          planned={formatTime(scheduledStart)}
        />
        <ActualAndPlanned
          label="Left"
          actual={departedAt && formatTime(departedAt)}
          planned={formatTime(scheduledEnd)}
        />
        <ActualAndPlanned
          label={visit.status === 'in_progress' ? 'So far' : 'Time'}
          actual={formatDuration(Math.max(0, getRoundedMinutes(arrivedAt, departedAt ?? now)))}
          planned={formatDuration(getPlannedMinutes(visit))}
        />
      </Row>
      <Row gap="sm" wrap>
        <Chip
          icon="clock"
          label={formatPunctuality(scheduledStart, arrivedAt)}
          tone={
            getRoundedMinutes(scheduledStart, arrivedAt) < LATE_THRESHOLD_MINUTES
              ? 'neutral'
              : 'warning'
          }
        />
        {distance ? <Chip icon="location-dot" tone="success" label={distance} /> : null}
        {isCarerOverdue(visit, now) && <Chip icon="hourglass-end" tone="danger" label="Overdue" />}
      </Row>
      {caveat !== null && <InlineMessage icon="mobile-screen" message={caveat} />}
    </Card>
  );
}

function ActualAndPlanned({
  label,
  actual,
  planned,
}: {
  label: string;
  actual: string | null;
  planned: string;
}) {
  return (
    <Column accessible aria-label={`${label}: ${actual ?? 'not recorded'}, planned ${planned}`}>
      <Text variant="label">{label}</Text>
      <Text variant="section" color={actual === null ? 'muted' : 'text'}>
        {actual ?? '—'}
      </Text>
      <Text variant="meta">Plan {planned}</Text>
    </Column>
  );
}
