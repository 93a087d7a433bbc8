import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useLocationUpdateStatus } from '@/src/hooks/useDuty';

/** Shown during a shift or a visit while the position cannot be shared. */
export function LocationOffBanner() {
  if (useLocationUpdateStatus() !== 'not_permitted') return null;
  return (
    <InlineMessage
      tone="warning"
      icon="location-dot"
      message="Location is off, so no one can find you if you need help."
      action={{ label: 'Switch on', onPress: () => router.push('/location') }}
    />
  );
}
