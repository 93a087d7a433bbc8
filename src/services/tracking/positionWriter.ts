import { serverTimestamp, type Transaction } from 'firebase/firestore';
import * as z from 'zod';

import { instantSchema } from '@/src/domain/schema/fields';
import {
  LATEST_POSITIONS,
  latestPositionSchema,
  LOCATION_PINGS,
  locationPingSchema,
} from '@/src/domain/tracking/locationPing';

import { commitTransaction, readServerDocument } from '../firestore/commitTransaction';
import type { Database } from '../firestore/database';
import { getErrorCode, isPermissionDenied } from '../firestore/errors';

export const unsentPingSchema = locationPingSchema.omit({ receivedAt: true });
export type UnsentPing = z.infer<typeof unsentPingSchema>;

/** A change to the position that managers see. `hide` is sent off duty, so it holds no position. */
export const positionUpdateSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('show'), position: latestPositionSchema.omit({ receivedAt: true }) }),
  z.object({ kind: z.literal('hide'), shiftEndsAt: instantSchema }),
]);
export type PositionUpdate = z.infer<typeof positionUpdateSchema>;

/** Each method is safe to repeat, and rejects only if a later attempt could succeed. */
export interface PositionWriter {
  writeUpdate(update: PositionUpdate): Promise<void>;
  writePings(pings: readonly UnsentPing[]): Promise<void>;
}

export function createPositionWriter(database: Database, staffId: string): PositionWriter {
  const latestPositionRef = database.getDocument(LATEST_POSITIONS, staffId);
  const receivedAt = serverTimestamp();

  /** Discards a write that the server refuses, such as a position older than another phone's. */
  async function commitOrDiscard(operation: (transaction: Transaction) => void): Promise<void> {
    try {
      await commitTransaction(database.firestore, operation);
    } catch (error) {
      if (!isPermissionDenied(error) && getErrorCode(error) !== 'not-found') throw error;
      // If this read is denied too, the user is signed out or deactivated, and the write stays queued.
      await readServerDocument(latestPositionRef);
    }
  }

  return {
    writeUpdate: (update) =>
      commitOrDiscard((transaction) => {
        if (update.kind === 'show') {
          transaction.set(latestPositionRef, { ...update.position, receivedAt });
        } else {
          transaction.update(latestPositionRef, { shiftEndsAt: update.shiftEndsAt, receivedAt });
        }
      }),
    writePings: (pings) =>
      commitOrDiscard((transaction) => {
        for (const ping of pings) {
          transaction.set(database.getDocument(LOCATION_PINGS, ping.id), { ...ping, receivedAt });
        }
      }),
  };
}
