import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import type { IconName } from '@/src/design-system/Icon';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, spacing } from '@/src/design-system/tokens';

import type { ExternalAppRequest, FakeExternalApps } from '../fakes/fakeExternalApps';
import type { FakeLocalNotifications } from '../fakes/fakeLocalNotifications';

const VISIBLE_DURATION_MS = 5000;
const TOP_OFFSET = 52;

interface Banner {
  icon: IconName;
  title: string;
  body: string;
  notificationId?: string;
}

interface SystemBannerProps {
  localNotifications: FakeLocalNotifications;
  externalApps: FakeExternalApps;
}

function describeRequest(request: ExternalAppRequest): Banner {
  switch (request.type) {
    case 'call':
      return { icon: 'phone', title: 'A phone would call', body: request.phoneNumber };
    case 'sms':
      return {
        icon: 'comment',
        title: `A phone would text ${request.phoneNumber}`,
        body: request.body,
      };
    case 'directions': {
      const { destination } = request;
      return {
        icon: 'route',
        title: 'A phone would show directions',
        body:
          typeof destination === 'string'
            ? `To ${destination}`
            : `To ${destination.lat.toFixed(5)}, ${destination.lng.toFixed(5)}`,
      };
    }
    case 'settings':
      return {
        icon: 'gear',
        title: 'A phone would open Settings',
        body: 'Here, use the phone controls.',
      };
    case 'share':
      return { icon: 'share-nodes', title: 'A phone would share', body: request.text };
  }
}

/** Shows the latest local notification, or the latest request to open another app. */
export function SystemBanner({ localNotifications, externalApps }: SystemBannerProps) {
  const styles = useStyles();
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(
    () =>
      localNotifications.onShow(({ id, title, body }) =>
        setBanner({ icon: 'bell', title, body, notificationId: id }),
      ),
    [localNotifications],
  );
  useEffect(
    () => externalApps.onRequest((request) => setBanner(describeRequest(request))),
    [externalApps],
  );
  useEffect(() => {
    const timeout = setTimeout(() => setBanner(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [banner]);

  function handlePress() {
    setBanner(null);
    // The app can cancel a notification while its banner is visible.
    const notification = localNotifications
      .getShownNotifications()
      .find(({ id }) => id === banner?.notificationId);
    if (notification) localNotifications.openNotification(notification.id);
  }

  if (!banner) return null;
  return (
    <Pressable testID="system-banner" role="button" onPress={handlePress} style={styles.banner}>
      <IconCircle icon={banner.icon} />
      <Column flex={1}>
        <Text variant="bodyStrong">{banner.title}</Text>
        <Text variant="meta" numberOfLines={4}>
          {banner.body}
        </Text>
      </Column>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    top: TOP_OFFSET,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
