import { expect, it, vi } from 'vitest';

import { createNativeConnectivity } from '../connectivity';

const netInfo = vi.hoisted(() => ({
  addEventListener: vi.fn<(listener: (state: object) => void) => void>(),
  configure: vi.fn<(options: { reachabilityShouldRun: () => boolean }) => void>(),
}));
vi.mock('@react-native-community/netinfo', () => netInfo);

it('disables the reachability probe when it is created', () => {
  createNativeConnectivity();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  netInfo.addEventListener.mockImplementation((emitState) => emitState({ isConnected }));
  const listener = vi.fn();

  createNativeConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
