import { AppError, type ErrorParameters } from '../core/AppError';

export type SetupErrorCode =
  'unsupportedProcessor' | 'secondaryUser' | 'payloadMissing' | 'payloadCorrupt' | 'toolFailed';

export class SetupError extends AppError<SetupErrorCode> {
  constructor(code: SetupErrorCode, message: string, parameters?: ErrorParameters) {
    super('setup', code, message, parameters);
  }
}
