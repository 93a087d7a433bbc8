import { router, type ErrorBoundaryProps } from 'expo-router';
import { use } from 'react';

import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { SessionContext } from '@/src/context/SessionContext';
import { SosContext } from '@/src/context/SosContext';

/** Replaces a screen that threw. The error is neither shown nor logged: it could quote a record. */
export function ScreenErrorFallback({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const session = use(SessionContext);

  return (
    // Offered off shift too, because the alert form may be on the screen that failed.
    <SosContext value={session?.sos ?? null}>
      <Screen title="Sorry" footer={<Button label="Try again" onPress={retry} />}>
        <EmptyState
          icon="screwdriver-wrench"
          tone="warning"
          title="This screen stopped working"
          message="Everything you saved is safe."
          action={{ label: 'Go to the home screen', onPress: () => router.replace('/') }}
        />
      </Screen>
    </SosContext>
  );
}
