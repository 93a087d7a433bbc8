import type { IconName } from '@/src/design-system/Icon';
import type { TravelMode } from '@/src/domain/geo/travel';

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = {
  car: 'car-side',
  bicycle: 'bicycle',
  walking: 'person-walking',
};
