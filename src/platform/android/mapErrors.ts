import { PlatformError, type PlatformErrorCode } from '../PlatformError';

interface LibraryError {
  code: string | undefined;
  message: string;
}

export type ErrorClassifier = (error: LibraryError) => PlatformErrorCode;

/** The ids of the Kotlin `ErrorCode` enum. */
export const nativeErrorCodes = [
  'notFound',
  'alreadyExists',
  'permissionDenied',
  'diskFull',
  'invalidEncoding',
  'spawnFailed',
  'payloadMissing',
  'payloadCorrupt',
  'engineFailed',
  'cancelled',
  'unknown',
] as const satisfies PlatformErrorCode[];

const classifyNativeError: ErrorClassifier = ({ code }) =>
  nativeErrorCodes.find((nativeCode) => nativeCode === code) ?? 'unknown';

// Libraries report a full disk under their general error code, with the errno or SQLite text.
const diskFullPattern = /ENOSPC|No space left on device|database or disk is full/;

export function toPlatformError(error: unknown, classifyError = classifyNativeError): PlatformError {
  if (error instanceof PlatformError) return error;
  const message = error instanceof Error ? error.message : String(error);
  const code = error instanceof Error && 'code' in error ? String(error.code) : undefined;
  const platformCode = diskFullPattern.test(message) ? 'diskFull' : classifyError({ code, message });
  return new PlatformError(platformCode, message, { cause: error });
}

/** Rejects with a `PlatformError` whatever `operation` throws. */
export async function mapErrors<Result>(
  operation: () => Promise<Result>,
  classifyError?: ErrorClassifier,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toPlatformError(error, classifyError);
  }
}

/** Like `mapErrors`, and discards the library's result. */
export async function mapErrorsWithoutResult(
  operation: () => Promise<unknown>,
  classifyError?: ErrorClassifier,
): Promise<void> {
  await mapErrors(operation, classifyError);
}
