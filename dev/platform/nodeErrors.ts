import { PlatformError, type PlatformErrorCode } from '@/platform/PlatformError';

const PLATFORM_CODES: Partial<Record<string, PlatformErrorCode>> = {
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EEXIST: 'alreadyExists',
  EACCES: 'permissionDenied',
  EPERM: 'permissionDenied',
  ENOSPC: 'diskFull',
  EADDRINUSE: 'portInUse',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'invalidEncoding',
};

function toPlatformError(error: unknown): PlatformError {
  if (error instanceof PlatformError) return error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return new PlatformError(PLATFORM_CODES[code] ?? 'unknown', message, { cause: error });
}

/** Wraps a Node operation so that it rejects as an adapter must. */
export function withPlatformErrors<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>,
) {
  return async (...args: Args): Promise<Result> => {
    try {
      return await operation(...args);
    } catch (error) {
      throw toPlatformError(error);
    }
  };
}
