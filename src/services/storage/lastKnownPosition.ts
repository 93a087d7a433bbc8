import { getAccessWindow } from '@/src/domain/clients/clientAccess';
import { positionSchema, type Position } from '@/src/domain/geo/positionFix';

import { CACHE_KEY_PREFIX } from '../sync/cacheRows';
import type { EncryptedStore } from './encryptedStore';

// A route is a straight line to a cached client, so its origin is all that must be stored.
const ROW_KEY = `${CACHE_KEY_PREFIX}lastKnownPosition`;

/** Returns null if no position is stored or it is older than the access window. */
export async function readLastKnownPosition(
  storage: EncryptedStore,
  now: Date,
): Promise<Position | null> {
  const { rows } = await storage.readRows(ROW_KEY, positionSchema);
  const position = rows[0]?.value;
  return position && position.at >= getAccessWindow(now).start ? position : null;
}

export function saveLastKnownPosition(storage: EncryptedStore, position: Position): Promise<void> {
  return storage.writeRows([{ key: ROW_KEY, value: position }]);
}
