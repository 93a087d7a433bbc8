import { CallEmergencyButton, CallManagerButton } from '@/src/components/alerts/callButtons';
import { Button } from '@/src/components/shared/Button';
import { useSession } from '@/src/context/SessionContext';
import { Row } from '@/src/design-system/layout';
import type { Alert } from '@/src/domain/alerts/alert';
import { formatFallbackSms } from '@/src/domain/alerts/fallbackSms';
import type { Client } from '@/src/domain/clients/client';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useProfile } from '@/src/hooks/useProfile';

interface FallbackButtonsProps {
  alert: Alert;
  client: Client | undefined;
}

/** The ways to get help that need no data connection. */
export function FallbackButtons({ alert, client }: FallbackButtonsProps) {
  const externalApps = useExternalApps();
  const { tracker } = useSession();
  const profile = useProfile();
  const { onCallPhone } = profile.organisation;
  const isSos = alert.category === 'sos';

  function composeSms(): Promise<void> {
    const { lastPosition } = tracker.store.getState();
    const body = formatFallbackSms(alert, profile, { client, lastPosition });
    return externalApps.composeSms(onCallPhone, body);
  }

  return (
    <>
      {isSos && <CallEmergencyButton variant="danger" />}
      <Row gap="sm" wrap>
        <CallManagerButton
          isExpanded
          variant={isSos ? 'secondary' : 'primary'}
          phone={onCallPhone}
        />
        <Button
          isExpanded
          variant="secondary"
          icon="comment-sms"
          label="Text manager"
          onPress={composeSms}
        />
      </Row>
    </>
  );
}
