import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { PERMISSION_MESSAGES } from '@/src/domain/visits/startRestriction';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useLocationPermission } from '@/src/hooks/useLocationPermission';

const TITLES = {
  undetermined: 'Homeround uses your location',
  approximate: PERMISSION_MESSAGES.approximate,
  denied: PERMISSION_MESSAGES.denied,
  disabled: 'Location is switched off for this whole phone',
};

/** Explains the use of location, and closes itself once permission is granted. */
export function LocationScreen() {
  const { tracker } = useSession();
  const externalApps = useExternalApps();
  const { permission, requestPermission } = useLocationPermission();

  useFocusEffect(
    useCallback(() => {
      if (permission !== 'granted') return;
      void tracker.refreshUpdates();
      navigateBack();
    }, [permission, tracker]),
  );

  if (permission === null || permission === 'granted') return <Screen title="Location" />;

  const canPrompt = permission === 'undetermined';
  return (
    <Screen
      title="Location"
      footer={
        canPrompt ? (
          <Button label="Continue" onPress={requestPermission} />
        ) : (
          <Button label="Open settings" onPress={() => externalApps.openAppSettings()} />
        )
      }
    >
      <EmptyState
        icon="location-dot"
        tone={canPrompt ? 'info' : 'warning'}
        title={TITLES[permission]}
        message="Homeround needs it to check that you are at the client’s home, and to find you if you need help."
      />
      <SharingDisclosure />
    </Screen>
  );
}

/** Google Play requires this disclosure before the system prompt. */
function SharingDisclosure() {
  return (
    <ListCard>
      <ListItem
        leading={<IconCircle icon="location-dot" tone="success" />}
        title="During a shift or a visit"
        subtitle="Your managers can see your location, even when the app is closed or not in use."
      />
      <ListItem
        leading={<IconCircle icon="moon" tone="info" />}
        title="In your own time"
        subtitle="It is shared only if you send an SOS or say that you can’t start a visit."
      />
    </ListCard>
  );
}
