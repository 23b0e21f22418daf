export const TIMED_OUT = Symbol('timedOut');

/** Waits for `task` for at most `timeoutMs`. The task itself goes on. */
export async function raceWithTimeout<Result>(
  task: Promise<Result>,
  timeoutMs: number,
): Promise<Result | typeof TIMED_OUT> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<typeof TIMED_OUT>((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
  });
  try {
    return await Promise.race([task, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
