import { CallEmergencyButton, CallManagerButton } from '@/src/components/alerts/callButtons';
import { Button } from '@/src/components/shared/Button';
import { Row } from '@/src/design-system/layout';
import type { Alert } from '@/src/domain/alerts/alert';
import { formatFallbackSms } from '@/src/domain/alerts/fallbackSms';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useProfile } from '@/src/hooks/useProfile';

interface FallbackButtonsProps {
  alert: Alert;
  address: string | undefined;
}

/** The ways to get help that need no data connection. */
export function FallbackButtons({ alert, address }: FallbackButtonsProps) {
  const externalApps = useExternalApps();
  const profile = useProfile();
  const { onCallPhone } = profile.organisation;
  const isSos = alert.category === 'sos';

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
          onPress={() =>
            externalApps.composeSms(onCallPhone, formatFallbackSms(alert, profile, address))
          }
        />
      </Row>
    </>
  );
}
