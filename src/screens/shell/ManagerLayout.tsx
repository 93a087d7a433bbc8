import { Stack } from 'expo-router';

import { useStackScreenOptions } from './useStackScreenOptions';

export function ManagerLayout() {
  return <Stack screenOptions={useStackScreenOptions()} />;
}
