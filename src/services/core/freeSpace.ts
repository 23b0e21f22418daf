import type { FileSystem } from '@/platform/fileSystem';

import { CommonError } from './AppError';

const STORAGE_RESERVE_BYTES = 500_000_000;

/** How many more bytes must be free to hold `estimatedBytes` and the 500 MB reserve. 0 when they fit. */
export function getShortfallBytes(freeBytes: number, estimatedBytes: number): number {
  return Math.max(0, estimatedBytes + STORAGE_RESERVE_BYTES - freeBytes);
}

export async function assertFreeSpace(fileSystem: FileSystem, estimatedBytes: number): Promise<void> {
  const shortfallBytes = getShortfallBytes(await fileSystem.getFreeBytes(), estimatedBytes);
  if (shortfallBytes > 0) {
    throw new CommonError(
      'insufficientStorage',
      `Free space is ${shortfallBytes} bytes short for estimatedBytes=${estimatedBytes}`,
      { shortfallBytes },
    );
  }
}
