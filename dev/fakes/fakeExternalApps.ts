import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { ExternalApps } from '@/src/platform/externalApps';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { createEmitter } from './emitter';

export type ExternalAppRequest =
  | { type: 'call'; phoneNumber: string }
  | { type: 'sms'; phoneNumber: string; body: string }
  | { type: 'directions'; destination: Coordinates }
  | { type: 'settings' }
  | { type: 'share'; text: string };

export interface FakeExternalApps extends ExternalApps {
  /** Returns the successful requests, oldest first. */
  getRequests(): ExternalAppRequest[];
  onRequest(listener: (request: ExternalAppRequest) => void): Unsubscribe;
  /** While `isAvailable` is false, every request rejects. */
  setAvailable(isAvailable: boolean): void;
}

export function createFakeExternalApps(): FakeExternalApps {
  const requests: ExternalAppRequest[] = [];
  const requestEvents = createEmitter<ExternalAppRequest>();
  let areAppsAvailable = true;

  async function recordRequest(request: ExternalAppRequest): Promise<void> {
    if (!areAppsAvailable) throw new Error(`No app handles requests of type ${request.type}`);
    requests.push(request);
    requestEvents.emit(request);
  }

  return {
    callPhone: (phoneNumber) => recordRequest({ type: 'call', phoneNumber }),
    composeSms: (phoneNumber, body) => recordRequest({ type: 'sms', phoneNumber, body }),
    openDirections: (destination) => recordRequest({ type: 'directions', destination }),
    openAppSettings: () => recordRequest({ type: 'settings' }),
    shareText: (text) => recordRequest({ type: 'share', text }),
    getRequests: () => [...requests],
    onRequest: requestEvents.subscribe,
    setAvailable(isAvailable) {
      areAppsAvailable = isAvailable;
    },
  };
}
