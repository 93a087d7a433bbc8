import { router } from 'expo-router';

import { BrandScreen } from '@/src/components/shared/BrandScreen';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSessionManager, useSessionState } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { SignedOutReason } from '@/src/services/session/sessionManager';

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

  return (
    <BrandScreen tagline="Your visits, care plans and team, with or without signal.">
      <Column gap="xs">
        <Text role="heading" variant="title">
          Welcome
        </Text>
        <Text variant="meta">Use the work e-mail your manager invited.</Text>
      </Column>
      {reason && (
        <InlineMessage
          tone={reason === 'expired' ? 'warning' : 'danger'}
          message={REASON_MESSAGES[reason]}
        />
      )}
      <Column>
        <Button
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
