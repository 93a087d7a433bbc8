import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsLocked } from '@/src/context/LockContext';

import { useIsRouteFocused } from './useIsRouteFocused';

/** Makes VoiceOver read `message` when it appears or changes, because `aria-live` is Android-only. */
export function ErrorAnnouncement({ message }: { message: string }) {
  const isLocked = useIsLocked();
  const isRouteFocused = useIsRouteFocused();

  const announceMessage = useEffectEvent((text: string) => {
    if (Platform.OS === 'ios' && isRouteFocused && !isLocked) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  });
  useEffect(() => announceMessage(message), [message]);

  return null;
}
