import { useEffect, useState } from 'react';

import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { QueryState } from './queryState';

type Listen<Source, Data> = (
  source: Source,
  onResult: (data: Data) => void,
  onError: () => void,
) => Unsubscribe;

/** Listens to `source` unless it is null. `source` and `listen` must keep their identity. */
export function useListener<Source, Data>(
  source: Source | null,
  listen: Listen<Source, Data>,
): QueryState<Data> {
  const [result, setResult] = useState<{ source: Source; data?: Data; hasError: boolean }>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (source === null) return undefined;
    return listen(
      source,
      (data) => {
        setResult({ source, data, hasError: false });
      },
      () => {
        setResult({ source, hasError: true });
      },
    );
  }, [attemptCount, listen, source]);

  const currentResult = result?.source === source ? result : undefined;
  return {
    data: currentResult?.data,
    hasError: currentResult?.hasError ?? false,
    retry: () => {
      setResult(undefined);
      setAttemptCount(attemptCount + 1);
    },
  };
}
