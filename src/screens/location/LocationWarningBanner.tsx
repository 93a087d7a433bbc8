import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useLocationUpdateStatus } from '@/src/hooks/useDuty';

/** Tells an on-duty user whose position is not shared how to share it. */
export function LocationWarningBanner() {
  const updateStatus = useLocationUpdateStatus();

  if (updateStatus === 'not_permitted') {
    return (
      <InlineMessage
        tone="warning"
        icon="location-dot"
        message="Location is off, so no one can find you if you need help."
        action={{ label: 'Switch on', onPress: () => router.push('/location') }}
      />
    );
  }
  if (updateStatus === 'other_phone') {
    return (
      <InlineMessage
        tone="warning"
        icon="location-dot"
        message="To share your location from this phone, mark a task or save a log."
      />
    );
  }
  return null;
}
