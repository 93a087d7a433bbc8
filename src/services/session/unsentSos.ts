import { getAlertDeliveries } from '@/src/domain/alerts/alertDelivery';
import type { KeyValueStore } from '@/src/platform/keyValueStore';

import type { Session } from './session';

/** Stored, because a background task can end the session, and the process can then exit. */
const UNSENT_SOS_KEY = 'unsentSosOnCallPhone';

/** An SOS that had not reached the server when its session lost authorisation. */
export interface UnsentSos {
  onCallPhone: string;
}

/** Returns undefined unless an SOS is counting down or pending. */
export function findUnsentSos({ sos, sync }: Session): UnsentSos | undefined {
  const state = sync.store.getState();
  const { alerts, staffDirectory } = state.records;
  const isCountingDown = sos.store.getState().status === 'countdown';
  const isPending = getAlertDeliveries({ ...state, alerts, staffDirectory }).some(
    ({ alert, status }) =>
      alert.category === 'sos' && (status === 'sending' || status === 'queued'),
  );
  if (!isCountingDown && !isPending) return undefined;
  return { onCallPhone: state.profile.organisation.onCallPhone };
}

export function storeUnsentSos(keyValueStore: KeyValueStore, unsentSos: UnsentSos): Promise<void> {
  return keyValueStore.setItems([[UNSENT_SOS_KEY, unsentSos.onCallPhone]]);
}

export async function readUnsentSos(keyValueStore: KeyValueStore): Promise<UnsentSos | undefined> {
  const [pair] = await keyValueStore.getItems([UNSENT_SOS_KEY]);
  return pair && { onCallPhone: pair[1] };
}

export function deleteUnsentSos(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeItems([UNSENT_SOS_KEY]);
}
