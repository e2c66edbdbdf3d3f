export const TIMED_OUT = Symbol('timed out');

/** Resolves with the result of `promise`, or with `TIMED_OUT` after `timeoutMs`. */
export async function raceWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | typeof TIMED_OUT> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<typeof TIMED_OUT>((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Returns a function that runs `runTask` with no two runs overlapping. Calls made before a queued
 * run starts share that run, so each caller waits for a run that started after its call.
 */
export function serializeTask(runTask: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  const startRun = () => {
    isRunQueued = false;
    return runTask();
  };

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
