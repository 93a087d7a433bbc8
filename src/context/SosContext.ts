import { createContext, use } from 'react';

export interface SosTrigger {
  startCountdown: () => void;
}

/** Null while SOS is unavailable, that is, outside a visit or a shift. */
export const SosContext = createContext<SosTrigger | null>(null);

export function useHasSosButton(): boolean {
  return use(SosContext) !== null;
}
