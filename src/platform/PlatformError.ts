export type PlatformErrorCode =
  | 'notFound'
  | 'alreadyExists'
  | 'permissionDenied'
  | 'diskFull'
  | 'invalidEncoding'
  | 'spawnFailed'
  | 'payloadMissing'
  | 'payloadCorrupt'
  | 'archiveCorrupt'
  | 'archiveEncrypted'
  | 'archiveUnsafePath'
  | 'downloadFailed'
  | 'activityNotFound'
  | 'portInUse'
  | 'engineFailed'
  | 'cancelled'
  | 'unknown';

/** What every adapter rejects with, whatever library it wraps. */
export class PlatformError extends Error {
  override readonly name = 'PlatformError';

  constructor(
    readonly code: PlatformErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isPlatformError(error: unknown, code: PlatformErrorCode): error is PlatformError {
  return error instanceof PlatformError && error.code === code;
}
