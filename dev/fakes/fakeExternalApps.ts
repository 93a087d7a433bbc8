import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { ExternalApps } from '@/src/platform/externalApps';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { createEmitter } from './emitter';

export type ExternalAppRequest =
  | { type: 'call'; phoneNumber: string }
  | { type: 'sms'; phoneNumber: string; body: string }
  | { type: 'directions'; destination: Coordinates | string }
  | { type: 'settings' }
  | { type: 'share'; text: string };

export interface FakeExternalApps extends ExternalApps {
  /** Returns the requests, oldest first. */
  getRequests(): ExternalAppRequest[];
  onRequest(listener: (request: ExternalAppRequest) => void): Unsubscribe;
}

export function createFakeExternalApps(): FakeExternalApps {
  const requests: ExternalAppRequest[] = [];
  const requestEvents = createEmitter<ExternalAppRequest>();

  async function recordRequest(request: ExternalAppRequest): Promise<void> {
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
  };
}
