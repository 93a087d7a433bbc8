import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsLocked } from '@/src/context/LockContext';

/** Makes VoiceOver read `message` when it appears or changes, because `aria-live` is Android-only. */
export function ErrorAnnouncement({ message }: { message: string }) {
  const isLocked = useIsLocked();
  const navigation = use(NavigationContext);

  const announceMessage = useEffectEvent((text: string) => {
    // A screen's notice mounts on every screen of the stack, and only the top one must announce it.
    const isRouteFocused = navigation?.isFocused() ?? true;
    if (Platform.OS === 'ios' && isRouteFocused && !isLocked) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  });
  useEffect(() => announceMessage(message), [message]);

  return null;
}
