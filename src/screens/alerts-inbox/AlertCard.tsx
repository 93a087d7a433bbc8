import { router } from 'expo-router';

import { PositionSummary } from '@/src/components/live/PositionSummary';
import { Card } from '@/src/components/shared/Card';
import { Touchable } from '@/src/components/shared/Touchable';
import { Column } from '@/src/design-system/layout';
import { isUnresolvedSos, type Alert } from '@/src/domain/alerts/alert';
import type { Client } from '@/src/domain/clients/client';
import { useClientById } from '@/src/hooks/useClientsById';

import { AlertActions } from './AlertActions';
import { AlertSummary } from './AlertSummary';
import { useNewerPosition } from './useNewerPosition';

const MAX_DESCRIPTION_LINES = 4;

interface AlertCardProps {
  alert: Alert;
  now: Date;
  onResolve: () => void;
}

export function AlertCard({ alert, now, onResolve }: AlertCardProps) {
  const client = useClientById(alert.clientId);
  const isEmergency = isUnresolvedSos(alert);
  // Acknowledging removes the card, but these alerts need the map or the remedies next.
  const needsFollowUp = isEmergency || alert.category === 'cannot_start';
  const openAlert = () => router.push(`/alerts/${alert.id}`);

  return (
    <Card variant={isEmergency ? 'danger' : 'plain'}>
      <Touchable onPress={openAlert}>
        <Column gap="md">
          <AlertSummary
            alert={alert}
            client={client}
            now={now}
            maxDescriptionLines={MAX_DESCRIPTION_LINES}
          />
          {isEmergency && <SosPosition alert={alert} client={client} now={now} />}
        </Column>
      </Touchable>
      {alert.status !== 'resolved' && (
        <AlertActions
          isCompact
          alert={alert}
          onResolve={onResolve}
          onAcknowledged={needsFollowUp ? openAlert : undefined}
        />
      )}
    </Card>
  );
}

function SosPosition({
  alert,
  client,
  now,
}: {
  alert: Alert;
  client: Client | undefined;
  now: Date;
}) {
  const newerPosition = useNewerPosition(alert, now);
  return (
    <PositionSummary
      position={newerPosition ?? alert.position}
      batteryPercent={newerPosition?.batteryPercent ?? alert.batteryPercent}
      client={client}
      now={now}
    />
  );
}
