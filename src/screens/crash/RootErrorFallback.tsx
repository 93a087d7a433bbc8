import type { ErrorBoundaryProps } from 'expo-router';
import { useStore } from 'zustand';

import { CallEmergencyButton, CallManagerButton } from '@/src/components/alerts/callButtons';
import { BrandScreen } from '@/src/components/shared/BrandScreen';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { UiProviders } from '@/src/components/UiProviders';
import { useSessionState } from '@/src/context/SessionContext';
import { SosContext } from '@/src/context/SosContext';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { formatCount } from '@/src/domain/text/format';
import type { Session } from '@/src/services/session/session';

/** The outermost fallback. It uses none of the session's providers, because one of them may have thrown. */
export function RootErrorFallback({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const state = useSessionState();
  const session = state.status === 'signedIn' ? state.session : null;

  function restartApp(): Promise<void> {
    // If the SOS overlay threw, it would throw again.
    session?.sos.dismissDelivery();
    return retry();
  }

  return (
    <UiProviders>
      <SosContext value={session?.sos ?? null}>
        <BrandScreen>
          <Column gap="xs">
            <Text role="heading" variant="title">
              Homeround stopped working
            </Text>
            <Text variant="meta">Everything you saved is safe.</Text>
          </Column>
          {session && <EmergencyActions session={session} />}
          <Button label="Try again" onPress={restartApp} />
        </BrandScreen>
      </SosContext>
    </UiProviders>
  );
}

function EmergencyActions({ session: { sos, sync } }: { session: Session }) {
  const sosState = useStore(sos.store);
  const onCallPhone = useStore(sync.store, (state) => state.profile.organisation.onCallPhone);

  return (
    <>
      {sosState.status === 'countdown' && (
        <InlineMessage
          tone="danger"
          message={`Sending SOS in ${formatCount(sosState.remainingSeconds, 'second')}`}
          action={{ label: 'Cancel', onPress: sos.cancelCountdown }}
        />
      )}
      {sosState.status === 'raised' && (
        <InlineMessage
          tone="danger"
          message="SOS raised. This screen can’t show whether it arrived, so call as well."
        />
      )}
      <Row gap="sm" wrap>
        <CallManagerButton isExpanded variant="secondary" phone={onCallPhone} />
        <CallEmergencyButton isExpanded variant="secondary" />
      </Row>
    </>
  );
}
