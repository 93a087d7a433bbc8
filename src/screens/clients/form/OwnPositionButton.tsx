import { subSeconds } from 'date-fns/subSeconds';
import { router } from 'expo-router';

import { Button } from '@/src/components/shared/Button';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { PositionFix } from '@/src/domain/geo/positionFix';
import { waitForFix } from '@/src/services/waitForFix';

const FIX_TIMEOUT_MS = 15_000;
/** Stricter than for starting a visit, because an error in the pin affects every later start. */
const MAX_ACCURACY_METERS = 50;
const MAX_FIX_AGE_SECONDS = 30;

/** Reports the position of the manager's phone, for a manager who is at the client's door. */
export function OwnPositionButton({ onPosition }: { onPosition: (position: Coordinates) => void }) {
  const { clock, location } = useServices();
  const showSnackbar = useSnackbar();

  function isUsableFix({ isMocked, accuracyM, at }: PositionFix): boolean {
    const isRecent = at >= subSeconds(clock.getNow(), MAX_FIX_AGE_SECONDS);
    return isRecent && !isMocked && accuracyM <= MAX_ACCURACY_METERS;
  }

  async function findPosition(): Promise<void> {
    if ((await location.getPermission()) !== 'granted') {
      router.push('/location');
      return;
    }
    const fix = await waitForFix(location, isUsableFix, FIX_TIMEOUT_MS);
    if (fix) {
      onPosition(fix);
    } else {
      showSnackbar({
        tone: 'danger',
        message: 'Couldn’t get an accurate position. Try outdoors, or tap the map.',
      });
    }
  }

  return (
    <Button
      variant="text"
      icon="location-crosshairs"
      label="Use my position"
      onPress={findPosition}
    />
  );
}
