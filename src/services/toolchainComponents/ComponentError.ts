import { AppError, type ErrorParameters } from '../core/AppError';

export type ComponentErrorCode = 'componentUnlocked' | 'checksumMismatch' | 'packagesFailed';

export class ComponentError extends AppError<ComponentErrorCode> {
  constructor(code: ComponentErrorCode, message: string, parameters?: ErrorParameters) {
    super('settings', code, message, parameters);
  }
}
