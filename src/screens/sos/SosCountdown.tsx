import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/src/components/shared/Button';
import { Screen } from '@/src/components/shared/Screen';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { formatCount } from '@/src/domain/text/format';

import { SosDisc } from '../alert-delivery/statusDiscs';

interface SosCountdownProps {
  remainingSeconds: number;
  onCancel: () => void;
}

/** Plays no sound and no haptic, because either could be noticed by someone nearby. */
export function SosCountdown({ remainingSeconds, onCancel }: SosCountdownProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      'Sending SOS. Cancel is at the bottom of the screen.',
    );
  }, []);

  return (
    <Screen isTabRoot title="SOS" footer={<Button label="Cancel" onPress={onCancel} />}>
      <Column flex={1} gap="md" padding="xl" align="center" justify="center">
        <SosDisc text={String(remainingSeconds)} variant="brand" />
        <Text variant="title" align="center">
          Sending in {formatCount(remainingSeconds, 'second')}
        </Text>
        <Text color="muted" align="center">
          It sends by itself. The next screen shows whether a manager has seen it.
        </Text>
      </Column>
    </Screen>
  );
}
