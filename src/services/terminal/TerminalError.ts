import { AppError, type ErrorParameters } from '../core/AppError';

export type TerminalErrorCode =
  | 'unclosedQuote'
  | 'unsupportedOperator'
  | 'unknownCommand'
  | 'unknownOption'
  | 'usage'
  | 'outsideProject'
  | 'projectRoot'
  | 'notFound'
  | 'notDirectory'
  | 'isDirectory'
  | 'alreadyExists'
  | 'intoItself'
  | 'notText'
  | 'directoryGone'
  | 'fileTooLarge'
  | 'tooManySessions';

export class TerminalError extends AppError<TerminalErrorCode> {
  constructor(code: TerminalErrorCode, message: string, parameters?: ErrorParameters) {
    super('terminal', code, message, parameters);
  }
}

/** `path` is as the user typed it. */
export function createPathError(code: TerminalErrorCode, path: string): TerminalError {
  return new TerminalError(code, `path was refused with ${code}: ${path}`, { path });
}
