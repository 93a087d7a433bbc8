import { BrandScreen } from '@/src/components/shared/BrandScreen';
import { Button } from '@/src/components/shared/Button';
import { useSessionManager } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';

export function StorageErrorScreen() {
  const sessionManager = useSessionManager();
  return (
    <BrandScreen>
      <Column gap="xs">
        <Text role="heading" variant="title">
          We couldn’t open this phone’s storage
        </Text>
        <Text variant="meta">
          Nothing you saved has been lost. Make sure the phone is unlocked and has free space, then
          try again.
        </Text>
      </Column>
      <Button label="Try again" onPress={() => sessionManager.restoreSession()} />
    </BrandScreen>
  );
}
