import { Stack } from 'expo-router';

import { useSessionState } from '@/src/context/SessionContext';
import { useIsManager } from '@/src/hooks/useProfile';

import { NotificationRouter } from './NotificationRouter';
import { SessionProviders } from './SessionProviders';
import { useStackScreenOptions } from './useStackScreenOptions';

export function StaffLayout() {
  const state = useSessionState();
  if (state.status !== 'signedIn') return null;

  return (
    <SessionProviders session={state.session}>
      <StaffStack />
      <NotificationRouter />
    </SessionProviders>
  );
}

function StaffStack() {
  return (
    <Stack screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={useIsManager()}>
        <Stack.Screen name="(manager)" />
      </Stack.Protected>
    </Stack>
  );
}
