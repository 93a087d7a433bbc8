import { compact } from 'es-toolkit/array/compact';

import { CallManagerButton } from '@/src/components/alerts/callButtons';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { ScreenNoticeContext } from '@/src/context/ScreenNoticeContext';
import { Row } from '@/src/design-system/layout';
import { ALERT_CATEGORY_LABELS } from '@/src/domain/alerts/alert';
import { needsPhoneFallback } from '@/src/domain/alerts/alertDelivery';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { formatInTimeZone, toLocalDate } from '@/src/domain/time/zonedTime';
import { useAlertDelivery } from '@/src/hooks/useAlertDeliveries';
import { useNow } from '@/src/hooks/useNow';
import { useProfile } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { AlertReport } from './AlertReport';
import { DeliverySteps } from './DeliverySteps';
import { DeliverySummary } from './DeliverySummary';
import { FallbackButtons } from './FallbackButtons';

interface AlertDeliveryViewProps {
  alertId: string;
  /** Omits the address and all free text, for a locked phone. */
  isClientDataHidden?: boolean;
  onClose: () => void;
}

/** The state of one of the user's own alerts. It needs no navigator, so the SOS overlay uses it. */
export function AlertDeliveryView({
  alertId,
  isClientDataHidden = false,
  onClose,
}: AlertDeliveryViewProps) {
  const { timeZone } = useProfile().organisation;
  const isOnline = useIsOnline();
  const now = useNow(1000);
  const delivery = useAlertDelivery(alertId);
  const client = useRecord('clients', isClientDataHidden ? null : delivery?.alert.clientId);
  if (!delivery) return <AlertUnavailable onClose={onClose} />;

  const { alert } = delivery;
  const isSos = alert.category === 'sos';
  const needsFallback = needsPhoneFallback(delivery, isOnline, now);
  const isToday = toLocalDate(alert.createdAt, timeZone) === toLocalDate(now, timeZone);
  const raisedTime = formatInTimeZone(alert.createdAt, timeZone, isToday ? 'HH:mm' : 'EEE HH:mm');
  const street = client && splitAddress(client.address).street;

  return (
    // The steps already say that the phone is offline, so the general notice is left out.
    <ScreenNoticeContext value={null}>
      <Screen
        title={isSos ? 'SOS' : ALERT_CATEGORY_LABELS[alert.category]}
        subtitle={compact([`Raised ${raisedTime}`, street]).join(isSos ? ' at ' : ' · ')}
        onBack={onClose}
        footer={
          isSos || needsFallback ? (
            <FallbackButtons alert={alert} client={client} />
          ) : (
            <DoneButtons onDone={onClose} />
          )
        }
      >
        <DeliverySummary delivery={delivery} needsFallback={needsFallback} />
        <DeliverySteps delivery={delivery} isClientDataHidden={isClientDataHidden} />
        {!isClientDataHidden && <AlertReport alert={alert} client={client} />}
      </Screen>
    </ScreenNoticeContext>
  );
}

function DoneButtons({ onDone }: { onDone: () => void }) {
  const { onCallPhone } = useProfile().organisation;
  return (
    <Row gap="sm" wrap>
      <CallManagerButton isExpanded variant="secondary" phone={onCallPhone} />
      <Button isExpanded label="Done" onPress={onDone} />
    </Row>
  );
}

function AlertUnavailable({ onClose }: { onClose: () => void }) {
  return (
    <Screen title="Alert" onBack={onClose}>
      <EmptyState
        icon="bell-slash"
        tone="neutral"
        title="This alert is not on this phone"
        message="Your alerts stay here for 7 days. Your managers keep the full record."
        action={{ label: 'Go back', onPress: onClose }}
      />
    </Screen>
  );
}
