import type { Mutex } from 'es-toolkit/promise/mutex';

/** Runs `operation` after every earlier operation on `mutex` has settled. */
export async function runExclusive<Result>(
  mutex: Mutex,
  operation: () => Promise<Result>,
): Promise<Result> {
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}
