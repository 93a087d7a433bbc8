import { useEffect, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useIsManager } from '@/src/hooks/useProfile';
import type { NotificationPermission } from '@/src/platform/localNotifications';

import { InlineMessage } from '../shared/InlineMessage';

/** Offers the system prompt or, once that is refused, the settings. Hidden while granted. */
export function NotificationPermissionBanner() {
  const { localNotifications, appLifecycle } = useServices();
  const externalApps = useExternalApps();
  const subject = useIsManager() ? 'an SOS or an alert' : 'a message or a rota change';
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const checkPermission = () => void localNotifications.getPermission().then(setPermission);
    checkPermission();
    return appLifecycle.subscribe(checkPermission);
  }, [appLifecycle, localNotifications]);

  async function requestPermission(): Promise<void> {
    setPermission(await localNotifications.requestPermission());
  }

  if (permission === 'undetermined') {
    return (
      <InlineMessage
        tone="info"
        icon="bell"
        message={`Allow notifications so you don’t miss ${subject}.`}
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <InlineMessage
        tone="warning"
        icon="bell-slash"
        message={`Notifications are off. You could miss ${subject}.`}
        action={{ label: 'Settings', onPress: () => externalApps.openAppSettings() }}
      />
    );
  }
  return null;
}
