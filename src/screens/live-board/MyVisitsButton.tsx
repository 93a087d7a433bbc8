import { router } from 'expo-router';

import { Button } from '@/src/components/shared/Button';
import { IconButton } from '@/src/components/shared/IconButton';
import { useHasSosButton } from '@/src/context/SosContext';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';

const ACTION = { label: 'My visits', onPress: () => router.push('/today') };

/** Shrinks to an icon when large text or the SOS button would leave no room for the title. */
export function MyVisitsButton() {
  const isLargeText = useIsLargeText();
  const hasSosButton = useHasSosButton();
  if (isLargeText || hasSosButton) return <IconButton icon="house-user" {...ACTION} />;
  return <Button isCompact variant="secondary" {...ACTION} />;
}
