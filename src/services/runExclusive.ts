import type { Mutex } from 'es-toolkit';

/** Runs `task` after every earlier task of the same `mutex` has settled. */
export async function runExclusive<Result>(
  mutex: Mutex,
  task: () => Promise<Result>,
): Promise<Result> {
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}
