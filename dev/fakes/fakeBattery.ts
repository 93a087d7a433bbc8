import type { Battery } from '@/src/platform/battery';

export interface FakeBattery extends Battery {
  setPercent(percent: number | null): void;
}

export function createFakeBattery(): FakeBattery {
  let currentPercent: number | null = 80;

  return {
    getPercent: async () => currentPercent,
    setPercent(percent) {
      currentPercent = percent;
    },
  };
}
