import { AppError, type ErrorParameters } from '../core/AppError';

export type DependencyErrorCode =
  | 'alreadyAdded'
  | 'backupNotFound'
  | 'cacheBusy'
  | 'generationFailed'
  | 'invalidPackageName'
  | 'operationRunning'
  | 'packageNotFound'
  | 'protectedPackage'
  | 'pubFailed'
  | 'sdkMismatch'
  | 'versionConflict';

export class DependencyError extends AppError<DependencyErrorCode> {
  constructor(code: DependencyErrorCode, message: string, parameters?: ErrorParameters) {
    super('dependencies', code, message, parameters);
  }
}
