import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { isSeenByManager, type AlertDelivery } from '@/src/domain/alerts/alertDelivery';
import { describeDelivery } from '@/src/domain/alerts/describeDelivery';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { DELIVERY_APPEARANCES } from './deliveryAppearance';
import { IconDisc, SosDisc } from './statusDiscs';

/** Below this height the disc would push the delivery steps out of view. */
const MIN_WINDOW_HEIGHT_FOR_DISC = 700;

interface DeliverySummaryProps {
  delivery: AlertDelivery;
  needsFallback: boolean;
}

export function DeliverySummary({ delivery, needsFallback }: DeliverySummaryProps) {
  const isLargeText = useIsLargeText();
  const hasDisc = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_DISC && !isLargeText;
  const { title, message } = describeDelivery(delivery, {
    needsFallback,
    isOnline: useIsOnline(),
    getStaffName: useGetStaffName(),
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column gap="sm" padding="sm" align="center">
      {hasDisc && <DeliveryDisc delivery={delivery} needsFallback={needsFallback} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}

function DeliveryDisc({ delivery, needsFallback }: DeliverySummaryProps) {
  if (delivery.alert.category === 'sos' && !isSeenByManager(delivery)) {
    return <SosDisc text="SOS" variant="display" />;
  }
  if (needsFallback && delivery.status === 'sent') return <IconDisc icon="phone" tone="warning" />;
  return <IconDisc {...DELIVERY_APPEARANCES[delivery.status]} />;
}
