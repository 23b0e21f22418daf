import { AppError, type ErrorParameters } from '../core/AppError';

export type SigningErrorCode =
  | 'keyNotFound'
  | 'invalidRequest'
  | 'aliasTaken'
  | 'notAKeystore'
  | 'noPrivateKey'
  | 'wrongStorePassword'
  | 'wrongKeyPassword'
  | 'keyLocked'
  | 'toolFailed';

export class SigningError extends AppError<SigningErrorCode> {
  constructor(code: SigningErrorCode, message: string, parameters?: ErrorParameters) {
    super('signing', code, message, parameters);
  }
}

export function isSigningError(error: unknown, ...codes: SigningErrorCode[]): error is SigningError {
  return error instanceof SigningError && codes.includes(error.code);
}
