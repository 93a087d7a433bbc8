import * as z from 'zod';

import { getAccessWindow } from '@/src/domain/clients/clientAccess';
import { instantSchema } from '@/src/domain/schema/fields';
import type { Clock } from '@/src/platform/clock';

import { createBestEffortWriter } from './bestEffortWriter';
import type { EncryptedStore } from './encryptedStore';

export const DRAFT_KEY_PREFIX = 'drafts/';

const draftSchema = z.object({ text: z.string(), savedAt: instantSchema });

/** Unsaved text that survives the end of the process. A draft expires with the access window. */
export interface DraftStore {
  getDraft(name: string): string;
  /** Empty `text` deletes the draft. If storage is full, the draft is kept in memory only. */
  saveDraft(name: string, text: string): Promise<void>;
  /** Resolves once no draft is being written. Later drafts are kept in memory only. */
  stop(): Promise<void>;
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
  const rowWriter = createBestEffortWriter(storage);
  await rowWriter.removeRows([...expiredKeys, ...unreadableKeys]);

  return {
    getDraft: (name) => textsByKey.get(DRAFT_KEY_PREFIX + name) ?? '',
    saveDraft(name, text) {
      const key = DRAFT_KEY_PREFIX + name;
      textsByKey.set(key, text);
      if (text === '') return rowWriter.removeRows([key]);
      return rowWriter.writeRows([{ key, value: { text, savedAt: clock.getNow() } }]);
    },
    stop: () => rowWriter.stop(),
  };
}
