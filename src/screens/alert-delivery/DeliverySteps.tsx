import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { compact } from 'es-toolkit/array/compact';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import type { AlertDelivery } from '@/src/domain/alerts/alertDelivery';
import { DELIVERY_STATUS_LABELS, formatDeliveryStatus } from '@/src/domain/alerts/describeDelivery';
import { getAlertChannel } from '@/src/domain/sync/sendChannel';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useSyncState } from '@/src/hooks/useSyncState';

import { DELIVERY_APPEARANCES } from './deliveryAppearance';

interface DeliveryStepsProps {
  delivery: AlertDelivery;
  isClientDataHidden: boolean;
}

export function DeliverySteps({ delivery, isClientDataHidden }: DeliveryStepsProps) {
  const { alert, status } = delivery;
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const formatTime = (instant: Date | null) => instant && toLocalTime(instant, timeZone);

  return (
    <ListCard>
      <StorageStep {...delivery} />
      {status === 'queued' ? <QueuedStep {...delivery} /> : <TransferStep {...delivery} />}
      {alert.status === 'open' && status !== 'failed' && status !== 'no_recipient' && (
        <Step icon="user" tone="neutral" title="Waiting for a manager" />
      )}
      {alert.ackAt && (
        <Step
          title={formatDeliveryStatus({ alert, status: 'acknowledged' }, getStaffName)}
          detail={formatTime(alert.ackAt)}
        />
      )}
      {status === 'resolved' && (
        <Step
          title={formatDeliveryStatus(delivery, getStaffName)}
          detail={compact([
            formatTime(alert.resolvedAt),
            !isClientDataHidden && alert.resolutionNote,
          ]).join(' · ')}
        />
      )}
    </ListCard>
  );
}

function StorageStep({ alert, status }: AlertDelivery) {
  const timeZone = useTimeZone();
  const isUnstored = useSyncState((state) => state.unstoredAlertIds.includes(alert.id));

  if (isUnstored && (status === 'sending' || status === 'queued')) {
    return (
      <Step
        icon="triangle-exclamation"
        tone="danger"
        title="Keep Homeround open"
        detail="This phone’s storage is full, so the alert is lost if the app closes before it sends."
      />
    );
  }
  return (
    <Step
      title={alert.position ? 'Saved with your location' : 'Saved without your location'}
      detail={toLocalTime(alert.createdAt, timeZone)}
    />
  );
}

function QueuedStep({ alert }: AlertDelivery) {
  const now = useNow(1000);
  const retryAt = useSyncState((state) => state.retryTimes[getAlertChannel(alert)]);
  const remainingSeconds = differenceInSeconds(retryAt ?? now, now);
  return (
    <Step
      {...DELIVERY_APPEARANCES.queued}
      title={DELIVERY_STATUS_LABELS.queued}
      detail={remainingSeconds > 0 ? `Trying again in ${remainingSeconds} s` : 'Trying now…'}
    />
  );
}

function TransferStep({ alert, status }: AlertDelivery) {
  const timeZone = useTimeZone();
  if (status === 'sending' || status === 'failed' || status === 'no_recipient') {
    return <Step {...DELIVERY_APPEARANCES[status]} title={DELIVERY_STATUS_LABELS[status]} />;
  }
  return (
    <Step
      title={DELIVERY_STATUS_LABELS.sent}
      detail={alert.receivedAt && toLocalTime(alert.receivedAt, timeZone)}
    />
  );
}

interface StepProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
}

/** By default, a completed step. */
function Step({ title, detail, icon = 'check', tone = 'success' }: StepProps) {
  return (
    <ListItem
      leading={<IconCircle size="small" icon={icon} tone={tone} />}
      title={title}
      subtitle={detail}
    />
  );
}
