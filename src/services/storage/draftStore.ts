import { Mutex } from 'es-toolkit/promise/mutex';
import * as z from 'zod';

import { getAccessWindow } from '@/src/domain/clients/clientAccess';
import { instantSchema } from '@/src/domain/schema/fields';
import type { Clock } from '@/src/platform/clock';

import { runExclusive } from '../runExclusive';
import type { EncryptedStore } from './encryptedStore';

export const DRAFT_KEY_PREFIX = 'drafts/';

const draftSchema = z.object({ text: z.string(), savedAt: instantSchema });

/** Half-typed text that survives the app being killed. A draft expires with the access window. */
export interface DraftStore {
  getDraft(name: string): string;
  /** Empty `text` deletes the draft. If storage is full, the draft is kept in memory only. */
  saveDraft(name: string, text: string): Promise<void>;
}

export async function openDraftStore(storage: EncryptedStore, clock: Clock): Promise<DraftStore> {
  const { rows, unreadableKeys } = await storage.readRows(DRAFT_KEY_PREFIX, draftSchema);
  const windowStart = getAccessWindow(clock.getNow()).start;
  const textsByKey = new Map<string, string>();
  const expiredKeys: string[] = [];
  for (const { key, value } of rows) {
    if (value.savedAt < windowStart) expiredKeys.push(key);
    else textsByKey.set(key, value.text);
  }
  await storage.removeRows([...expiredKeys, ...unreadableKeys]);

  const writeMutex = new Mutex();

  function writeDraft(key: string, text: string): Promise<void> {
    if (text === '') return storage.removeRows([key]);
    return storage.writeRows([{ key, value: { text, savedAt: clock.getNow() } }]);
  }

  return {
    getDraft: (name) => textsByKey.get(DRAFT_KEY_PREFIX + name) ?? '',
    async saveDraft(name, text) {
      textsByKey.set(DRAFT_KEY_PREFIX + name, text);
      try {
        await runExclusive(writeMutex, () => writeDraft(DRAFT_KEY_PREFIX + name, text));
      } catch {
        // Saving the record itself reports the full storage.
      }
    },
  };
}
