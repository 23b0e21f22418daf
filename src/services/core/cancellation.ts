import { isPlatformError } from '@/platform/PlatformError';

import { CommonError } from './AppError';

/** Unlike `throwIfAborted`, this throws an error that `isCancellation` recognizes. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CommonError('cancelled', 'The operation was aborted through its signal');
}

export function isCancellation(error: unknown): boolean {
  return (error instanceof CommonError && error.code === 'cancelled') || isPlatformError(error, 'cancelled');
}

/** Resolves when `signal` aborts. It stays pending for a signal that is absent or has already aborted. */
export function waitForAbort(signal: AbortSignal | undefined): Promise<null> {
  return new Promise((resolve) => signal?.addEventListener('abort', () => resolve(null)));
}
