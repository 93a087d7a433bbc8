import { compact } from 'es-toolkit/array/compact';
import { router } from 'expo-router';

import { ALERT_APPEARANCES } from '@/src/components/alerts/alertAppearance';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Text } from '@/src/design-system/Text';
import { ALERT_CATEGORY_LABELS } from '@/src/domain/alerts/alert';
import type { AlertDelivery } from '@/src/domain/alerts/alertDelivery';
import { formatDeliveryStatus } from '@/src/domain/alerts/describeDelivery';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useRecord } from '@/src/hooks/useRecords';

import { DELIVERY_APPEARANCES } from '../alert-delivery/deliveryAppearance';

interface OwnAlertListProps {
  title?: string;
  deliveries: readonly AlertDelivery[];
}

export function OwnAlertList({ title, deliveries }: OwnAlertListProps) {
  if (deliveries.length === 0) return null;
  return (
    <>
      {title !== undefined && <SectionHeader title={title} />}
      <ListCard>
        {deliveries.map((delivery) => (
          <OwnAlertItem key={delivery.alert.id} delivery={delivery} />
        ))}
      </ListCard>
    </>
  );
}

function OwnAlertItem({ delivery }: { delivery: AlertDelivery }) {
  const { alert, status } = delivery;
  const getStaffName = useGetStaffName();
  const client = useRecord('clients', alert.category === 'sos' ? null : alert.clientId);

  return (
    <ListItem
      leading={<IconCircle {...ALERT_APPEARANCES[alert.category]} />}
      title={compact([ALERT_CATEGORY_LABELS[alert.category], client?.name]).join(' · ')}
      subtitle={
        <Text variant="meta" tone={DELIVERY_APPEARANCES[status].tone}>
          {status === 'sent' ? 'Sent · not seen yet' : formatDeliveryStatus(delivery, getStaffName)}
        </Text>
      }
      onPress={() => router.push(`/my-alerts/${alert.id}`)}
    />
  );
}
