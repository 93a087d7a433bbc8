import { type Coordinates, offsetCoordinates } from '@/src/domain/geo/coordinates';
import type { LocationPermission } from '@/src/domain/geo/positionFix';

import type { FakeLocation } from '../fakes/fakeLocation';

interface PositionPreset {
  label: string;
  permission: LocationPermission;
  fix: { distanceMeters: number; accuracyM: number; isMocked: boolean } | null;
}

const FIX_AT_DOOR = { distanceMeters: 12, accuracyM: 8, isMocked: false };

export const POSITION_PRESETS = {
  atDoor: { label: 'At the door', permission: 'granted', fix: FIX_AT_DOOR },
  away: {
    label: '420 m away',
    permission: 'granted',
    fix: { ...FIX_AT_DOOR, distanceMeters: 420 },
  },
  inaccurate: {
    label: 'Inaccurate',
    permission: 'granted',
    fix: { ...FIX_AT_DOOR, accuracyM: 250 },
  },
  mocked: { label: 'Mocked', permission: 'granted', fix: { ...FIX_AT_DOOR, isMocked: true } },
  noFix: { label: 'No fix', permission: 'granted', fix: null },
  denied: { label: 'Denied', permission: 'denied', fix: null },
  undetermined: { label: 'Not asked', permission: 'undetermined', fix: FIX_AT_DOOR },
  approximate: {
    label: 'Approximate',
    permission: 'approximate',
    fix: { ...FIX_AT_DOOR, accuracyM: 3000 },
  },
  disabled: { label: 'Turned off', permission: 'disabled', fix: null },
} satisfies Record<string, PositionPreset>;

export type PositionPresetName = keyof typeof POSITION_PRESETS;

export function applyPositionPreset(
  location: FakeLocation,
  presetName: PositionPresetName,
  doorPosition: Coordinates,
): void {
  const { fix } = POSITION_PRESETS[presetName];
  location.setPosition(
    fix && {
      ...offsetCoordinates(doorPosition, -fix.distanceMeters),
      accuracyM: fix.accuracyM,
      isMocked: fix.isMocked,
    },
  );
}
