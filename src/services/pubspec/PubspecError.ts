import { AppError, type ErrorParameters } from '../core/AppError';

export type PubspecErrorCode =
  | 'editConflict'
  | 'invalidYaml'
  | 'invisibleCharacter'
  | 'missingName'
  | 'invalidField'
  | 'tooLarge'
  | 'unsupportedEdit';

export class PubspecError extends AppError<PubspecErrorCode> {
  /** 1-based. It is 1 when the error concerns the whole file. */
  readonly lineNumber: number;

  constructor(code: PubspecErrorCode, message: string, parameters: ErrorParameters & { lineNumber: number }) {
    super('manifest', code, message, parameters);
    this.lineNumber = parameters.lineNumber;
  }
}
