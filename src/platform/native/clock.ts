import type { Clock } from '../clock';

export function createNativeClock(): Clock {
  return { getNow: () => new Date() };
}
