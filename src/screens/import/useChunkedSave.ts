import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { playSuccessHaptic } from '@/src/design-system/haptics';
import { SAVE_IMPORT_CHUNK } from '@/src/domain/imports/importCallables';
import type { ImportRecord } from '@/src/domain/imports/importPreview';
import { splitIntoChunks } from '@/src/domain/imports/importRecords';
import type { RefusalDetails } from '@/src/domain/schema/callable';
import { useCallable } from '@/src/hooks/useCallable';

export interface ChunkedSave {
  status: 'idle' | 'saving' | 'failed' | 'complete';
  /** The fraction of the chunks that the server has confirmed. */
  progress: number;
  totalCount: number;
  savedRecords: ImportRecord[];
  failure: RefusalDetails | null;
  /** Starts at the first chunk that the server has not confirmed. */
  startSaving: () => void;
}

/** Saves `records` one chunk at a time. Unmounting stops it after the current chunk. */
export function useChunkedSave(records: readonly ImportRecord[]): ChunkedSave {
  const queryClient = useQueryClient();
  const { sendRequest, failure } = useCallable(SAVE_IMPORT_CHUNK, {
    shouldInvalidateQueries: false,
  });
  const [status, setStatus] = useState<ChunkedSave['status']>('idle');
  const [chunks] = useState(() => splitIntoChunks(records));
  const [savedChunks, setSavedChunks] = useState<ImportRecord[][]>([]);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function saveRemainingChunks(signal: AbortSignal): Promise<'failed' | 'complete'> {
    for (const chunk of chunks.slice(savedChunks.length)) {
      const result = await sendRequest({ records: chunk });
      if (!result.isSuccess || signal.aborted) return 'failed';

      const savedChunk = chunk.filter(({ details }) => result.output.savedIds.includes(details.id));
      setSavedChunks((previous) => [...previous, savedChunk]);
    }
    playSuccessHaptic();
    return 'complete';
  }

  function startSaving(): void {
    abortControllerRef.current = new AbortController();
    setStatus('saving');
    void saveRemainingChunks(abortControllerRef.current.signal).then((finalStatus) => {
      setStatus(finalStatus);
      void queryClient.invalidateQueries();
    });
  }

  return {
    status,
    progress: savedChunks.length / chunks.length,
    totalCount: records.length,
    savedRecords: savedChunks.flat(),
    failure,
    startSaving,
  };
}
