import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/src/components/shared/BackButton';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { canEditAvailability } from '@/src/domain/availability/availability';
import { toFormValues } from '@/src/domain/availability/availabilityForm';
import { useToday } from '@/src/hooks/useNow';
import { useRecord } from '@/src/hooks/useRecords';

import { AvailabilityForm } from './AvailabilityForm';

export function EditAvailabilityScreen() {
  const { availabilityId } = useLocalSearchParams<{ availabilityId: string }>();
  const today = useToday();
  const cachedEntry = useRecord('availability', availabilityId);
  // The state keeps a deleted entry on screen during the closing transition.
  const [entry, setEntry] = useState(cachedEntry);
  if (cachedEntry && !entry) setEntry(cachedEntry);

  if (entry && canEditAvailability(entry, today)) {
    return <AvailabilityForm editedEntry={entry} defaultValues={toFormValues(entry)} />;
  }
  return (
    <Screen title="Availability">
      <EmptyState
        icon="calendar-xmark"
        tone="neutral"
        title="This entry can’t be changed"
        message={
          entry?.markedBy
            ? 'Only a manager can change an absence.'
            : 'Its day has passed, or it was deleted.'
        }
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
