import { getBatteryLevelAsync } from 'expo-battery';

import type { Battery } from '../battery';

export function createNativeBattery(): Battery {
  return {
    async getPercent() {
      // The level is a fraction from 0 to 1, or -1 if it is unknown.
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : Math.round(level * 100);
    },
  };
}
