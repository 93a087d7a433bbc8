import { router } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';

import { Button } from '@/src/components/shared/Button';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { describeRotaChange, getRecentRotaChanges } from '@/src/domain/diary/recentRotaChanges';
import { getDayRange, toLocalDate } from '@/src/domain/time/zonedTime';
import type { RotaChange } from '@/src/domain/visits/rotaChange';
import { useJsonDraft } from '@/src/hooks/useJsonDraft';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecord, useRecords } from '@/src/hooks/useRecords';

const COLLAPSED_ROW_COUNT = 2;

const APPEARANCES = {
  added: { icon: 'plus', tone: 'success' },
  moved: { icon: 'clock', tone: 'warning' },
  cancelled: { icon: 'xmark', tone: 'neutral' },
  removed: { icon: 'user-minus', tone: 'neutral' },
} as const;

const notificationIdsSchema = z.array(z.string());

/** Lists the changes to the carer's visits until they are dismissed or their day has passed. */
export function RotaChangesCard({ now }: { now: Date }) {
  const timeZone = useTimeZone();
  const notifications = useRecords('notifications');
  // A draft lasts seven days, which is longer than any change is listed.
  const [dismissedIds, setDismissedIds] = useJsonDraft(
    'dismissedRotaChanges',
    notificationIdsSchema,
  );
  const [isExpanded, setIsExpanded] = useState(false);

  const changes = getRecentRotaChanges(
    notifications.filter(({ id }) => !dismissedIds?.includes(id)),
    getDayRange(toLocalDate(now, timeZone), timeZone).start,
  );
  if (changes.length === 0) return null;

  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT);

  function dismissChanges(): void {
    setDismissedIds(notifications.map(({ id }) => id));
    setIsExpanded(false);
  }

  return (
    <ListCard>
      <Row gap="sm">
        <Text role="heading" variant="label" tone="warning" flex={1}>
          Rota changes
        </Text>
        <Button variant="text" label="Got it" onPress={dismissChanges} />
      </Row>
      {visibleChanges.map((change) => (
        <RotaChangeItem key={change.visitId} change={change} now={now} />
      ))}
      {visibleChanges.length < changes.length && (
        <Button
          variant="text"
          label={`Show all ${changes.length} changes`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

function RotaChangeItem({ change, now }: { change: RotaChange; now: Date }) {
  const timeZone = useTimeZone();
  const visit = useRecord('visits', change.visitId);
  const client = useRecord('clients', visit?.clientId);

  return (
    <ListItem
      leading={<IconCircle size="small" {...APPEARANCES[change.kind]} />}
      title={client?.name ?? 'Visit'}
      subtitle={describeRotaChange(change, now, timeZone)}
      onPress={client && (() => router.push(`/visits/${change.visitId}`))}
    />
  );
}
