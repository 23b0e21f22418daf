import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls until `isSatisfied` holds. For a state that a test cannot await directly. */
export async function waitUntil(
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline)
      throw new Error(`Not satisfied after ${timeoutMs} ms: ${isSatisfied.toString()}`);
    await delay(POLL_INTERVAL_MS);
  }
}
