import { getBatteryLevelAsync } from 'expo-battery';
import { expect, it, vi } from 'vitest';

import { createNativeBattery } from '../battery';

vi.mock('expo-battery', () => ({ getBatteryLevelAsync: vi.fn() }));

it.each([
  [0, 0],
  [0.569999, 57],
  [-1, null],
])('converts the level %s to %s', async (level, expectedPercent) => {
  vi.mocked(getBatteryLevelAsync).mockResolvedValue(level);

  expect(await createNativeBattery().getPercent()).toBe(expectedPercent);
});
