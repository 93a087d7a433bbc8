import { router } from 'expo-router';

import { IconButton } from './IconButton';

/** Goes to the previous screen, or to the root route when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }) {
  return <IconButton icon="chevron-left" label="Back" onPress={onPress} />;
}
