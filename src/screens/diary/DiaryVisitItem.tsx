import { router } from 'expo-router';

import { VisitListItem } from '@/src/components/visits/VisitListItem';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { formatInTimeZone } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';

interface DiaryVisitItemProps {
  visit: Visit;
  /** Whether the carer has marked the time of `visit` as unavailable. */
  hasConflict: boolean;
  now: Date;
}

export function DiaryVisitItem({ visit, hasConflict, now }: DiaryVisitItemProps) {
  const timeZone = useTimeZone();
  const client = useRecord('clients', visit.clientId);
  const status = getVisitStatus(visit, now);
  const formatWeekday = (instant: Date) => formatInTimeZone(instant, timeZone, 'EEE');

  return (
    <VisitListItem
      visit={visit}
      title={client?.name ?? 'Visit'}
      subtitle={
        <Column>
          {client && <Text variant="meta">{splitAddress(client.address).street}</Text>}
          {visit.scheduledEnd > visit.dayEnd && (
            <Text variant="metaStrong" tone="purple">
              Overnight, {formatWeekday(visit.scheduledStart)} to{' '}
              {formatWeekday(visit.scheduledEnd)}
            </Text>
          )}
          {hasConflict && (
            <Text variant="metaStrong" tone="warning">
              Yours until a manager moves it
            </Text>
          )}
        </Column>
      }
      trailing={status !== 'scheduled' && <VisitStatusChip status={status} />}
      onPress={() => router.push(`/visits/${visit.id}`)}
    />
  );
}
