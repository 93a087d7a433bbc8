import { HeroCard } from '@/src/components/shared/HeroCard';
import { ProgressBar } from '@/src/components/shared/ProgressBar';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { formatDuration } from '@/src/domain/time/format';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import { getElapsedMinutes, getPlannedMinutes, type Visit } from '@/src/domain/visits/visit';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

export function ElapsedTimeCard({ visit }: { visit: Visit }) {
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const elapsedMinutes = getElapsedMinutes(visit, now);
  const isOverdue = now > visit.scheduledEnd;

  return (
    <HeroCard gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Column>
          <Text variant="label">In progress</Text>
          <Text variant="display">{formatDuration(elapsedMinutes)}</Text>
        </Column>
        <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Text variant="meta">Arrived {toLocalTime(visit.arrivedAt ?? now, timeZone)}</Text>
          <Text variant="meta" tone={isOverdue ? 'warning' : undefined}>
            {isOverdue ? 'Was due' : 'Due'} to end {toLocalTime(visit.scheduledEnd, timeZone)}
          </Text>
        </Column>
      </Row>
      <ProgressBar label="Planned time used" progress={elapsedMinutes / getPlannedMinutes(visit)} />
    </HeroCard>
  );
}
