import { CallEmergencyButton, CallManagerButton } from '@/src/components/alerts/callButtons';
import { ErrorAnnouncement } from '@/src/components/shared/ErrorAnnouncement';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';

const TITLE = 'Your SOS was not sent';

export function UnsentSosNotice({ onCallPhone }: { onCallPhone: string }) {
  return (
    <>
      <Column gap="xs">
        <Text role="heading" aria-live="assertive" variant="title" tone="danger">
          {TITLE}
        </Text>
        <Text>You were signed out before it could send. If you need help, call now.</Text>
        <ErrorAnnouncement message={TITLE} />
      </Column>
      <CallEmergencyButton variant="danger" />
      <CallManagerButton phone={onCallPhone} />
    </>
  );
}
