import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { playErrorHaptic, playSuccessHaptic } from '@/src/design-system/haptics';
import type { DataSubject } from '@/src/domain/privacy/dataExport';
import type { RefusalDetails } from '@/src/domain/schema/callable';
import { getRefusalDetails } from '@/src/services/firestore/errors';
import {
  continueDownload,
  isDownloadComplete,
  startDownload,
  type DataDownload,
} from '@/src/services/privacy/dataDownload';

const INTERRUPTION = { userMessage: 'The export stopped. Check your connection and carry on.' };

interface DataDownloadState {
  /** Null until the server has listed the sources. */
  download: DataDownload | null;
  failure: RefusalDetails | null;
  /** Starts the download, or resumes it after a failure. Never rejects. */
  runDownload: () => Promise<void>;
}

export function useDataDownload(subject: DataSubject): DataDownloadState {
  const { functions } = useServices();
  const [download, setDownload] = useState<DataDownload | null>(null);
  const [failure, setFailure] = useState<RefusalDetails | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runDownload(): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setFailure(null);
    try {
      let latestDownload = download ?? (await startDownload(functions, subject));
      setDownload(latestDownload);
      while (!isDownloadComplete(latestDownload)) {
        if (signal.aborted) return;
        latestDownload = await continueDownload(functions, latestDownload);
        setDownload(latestDownload);
      }
      playSuccessHaptic();
    } catch (error) {
      setFailure(getRefusalDetails(error) ?? INTERRUPTION);
      playErrorHaptic();
    }
  }

  return { download, failure, runDownload };
}
