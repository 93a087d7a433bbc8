import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useIsLocked } from '@/src/context/LockContext';
import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';

/** Opens the route of a tapped notification, and tells the presenter which route is on screen. */
export function NotificationRouter() {
  const { localNotifications } = useServices();
  const { notifications, sos } = useSession();
  const pathname = usePathname();
  const visibleRoute = useIsLocked() ? null : pathname;

  useEffect(
    () =>
      localNotifications.onOpen((route) => {
        sos.dismissDelivery();
        router.navigate(route);
      }),
    [localNotifications, sos],
  );

  useEffect(() => {
    notifications.setVisibleRoute(visibleRoute);
    return () => notifications.setVisibleRoute(null);
  }, [notifications, visibleRoute]);

  return null;
}
