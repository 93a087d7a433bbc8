import { Stack } from 'expo-router';

import { UiProviders } from '@/src/components/UiProviders';
import { useSessionState } from '@/src/context/SessionContext';

import { StorageErrorScreen } from '../sign-in/StorageErrorScreen';
import { useStackScreenOptions } from './useStackScreenOptions';

export function RootLayout() {
  return (
    <UiProviders>
      <RootStack />
    </UiProviders>
  );
}

function RootStack() {
  const { status } = useSessionState();
  const screenOptions = useStackScreenOptions();
  if (status === 'storageError') return <StorageErrorScreen />;

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={status === 'signedIn'} redirectTo="sign-in">
        <Stack.Screen name="(staff)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedIn'} redirectTo="(staff)">
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
