import { router } from 'expo-router';

import { EmptyState } from '@/src/components/shared/EmptyState';
import { formatLongDay } from '@/src/domain/time/format';
import { addLocalDays, toLocalDate, toLocalTime } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';
import { useToday } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';

interface NoVisitsLeftProps {
  hadVisits: boolean;
  nextVisit: Visit | undefined;
}

export function NoVisitsLeft({ hadVisits, nextVisit }: NoVisitsLeftProps) {
  const timeZone = useTimeZone();
  const tomorrow = addLocalDays(useToday(), 1);
  const client = useRecord('clients', nextVisit?.clientId);

  function describeNextVisit({ scheduledStart }: Visit): string {
    const date = toLocalDate(scheduledStart, timeZone);
    const day = date === tomorrow ? 'tomorrow' : `on ${formatLongDay(date)}`;
    const withClient = client ? ` with ${client.name}` : '';
    return `Your next visit is ${day} at ${toLocalTime(scheduledStart, timeZone)}${withClient}.`;
  }

  return (
    <EmptyState
      icon="mug-hot"
      title={hadVisits ? 'No more visits today' : 'No visits today'}
      message={
        nextVisit
          ? describeNextVisit(nextVisit)
          : 'Nothing is booked for you in the next two weeks.'
      }
      action={{ label: 'See your diary', onPress: () => router.navigate('/diary') }}
    />
  );
}
