import { noop } from 'es-toolkit/function/noop';
import { Mutex } from 'es-toolkit/promise/mutex';

import { runExclusive } from '../runExclusive';
import type { EncryptedStore, Row } from './encryptedStore';

/**
 * Persists state whose authoritative copy is in memory. Operations run in call order and never
 * reject, so full storage costs only the recovery after a restart.
 */
export interface BestEffortWriter {
  writeRows(rows: readonly Row<unknown>[]): Promise<void>;
  removeRows(keys: readonly string[]): Promise<void>;
  /** Resolves once the earlier operations have finished. Later ones are ignored. */
  stop(): Promise<void>;
}

export function createBestEffortWriter(storage: EncryptedStore): BestEffortWriter {
  const mutex = new Mutex();
  let isStopped = false;

  async function runOperation(operation: () => Promise<void>): Promise<void> {
    if (!isStopped) await runExclusive(mutex, operation).catch(noop);
  }

  return {
    writeRows: (rows) => runOperation(() => storage.writeRows(rows)),
    removeRows: (keys) => runOperation(() => storage.removeRows(keys)),
    stop() {
      isStopped = true;
      return runExclusive(mutex, () => Promise.resolve());
    },
  };
}
