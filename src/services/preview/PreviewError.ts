import { AppError, type ErrorParameters } from '../core/AppError';

export type PreviewErrorCode =
  | 'engineMissing'
  | 'engineUnsupported'
  | 'webComponentMissing'
  | 'webNotConfigured'
  | 'missingPackage'
  | 'packagesFailed'
  | 'compileFailed'
  | 'toolFailed'
  | 'notRunning'
  | 'pageNotLoaded'
  | 'requestTimeout'
  | 'requestFailed'
  | 'processExited';

export class PreviewError extends AppError<PreviewErrorCode> {
  constructor(code: PreviewErrorCode, message: string, parameters?: ErrorParameters) {
    super('preview', code, message, parameters);
  }
}

/** A tool failed, and its `output` says why. */
export class ToolOutputError extends PreviewError {
  constructor(
    code: PreviewErrorCode,
    readonly output: string,
  ) {
    super(code, `The preview could not start (${code}):\n${output}`);
  }
}
