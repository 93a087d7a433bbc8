import { router } from 'expo-router';

import { BrandScreen } from '@/src/components/shared/BrandScreen';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSessionManager, useSessionState } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { SignedOutReason } from '@/src/services/session/sessionManager';

import { UnsentSosNotice } from './UnsentSosNotice';

const TAGLINE = 'Your visits, care plans and team, with or without signal.';

const REASON_MESSAGES: Record<SignedOutReason, string> = {
  not_enabled: 'Account not enabled – contact your manager',
  unreachable: 'We couldn’t reach Homeround. Check your connection and try again.',
  refused: 'Sign-in didn’t work. Check your connection and try again, or contact your manager.',
  expired: 'You were signed out. Anything unsent is safe, and will be sent when you sign in again.',
};

export function SignInScreen() {
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const reason = state.status === 'signedOut' ? state.reason : null;
  const canRetry = reason === 'unreachable' || reason === 'refused';
  const unsentSos = 'unsentSos' in state ? state.unsentSos : undefined;
  // The message for `expired` says that anything unsent is safe, which is untrue of an SOS.
  const isReasonHidden = reason === 'expired' && unsentSos !== undefined;

  return (
    <BrandScreen tagline={unsentSos ? undefined : TAGLINE}>
      {unsentSos ? (
        <UnsentSosNotice onCallPhone={unsentSos.onCallPhone} />
      ) : (
        <Column gap="xs">
          <Text role="heading" variant="title">
            Welcome
          </Text>
          <Text variant="meta">Use the work e-mail your manager invited.</Text>
        </Column>
      )}
      {reason && !isReasonHidden && (
        <InlineMessage
          tone={reason === 'expired' ? 'warning' : 'danger'}
          message={REASON_MESSAGES[reason]}
        />
      )}
      <Column>
        <Button
          variant={unsentSos ? 'secondary' : 'primary'}
          label={canRetry ? 'Try again' : 'Sign in'}
          isLoading={state.status === 'signingIn'}
          onPress={() => sessionManager.signIn()}
        />
        <Button
          variant="text"
          label="How we use your data"
          onPress={() => router.push('/your-data')}
        />
      </Column>
    </BrandScreen>
  );
}
