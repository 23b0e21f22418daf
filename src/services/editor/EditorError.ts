import { basename } from 'pathe';

import { AppError } from '../core/AppError';

export type EditorErrorCode =
  'fileNotFound' | 'fileChanged' | 'analysisNotRunning' | 'fileNotEditable' | 'imageDamaged' | 'editOutdated';

export class EditorError extends AppError<EditorErrorCode> {
  constructor(code: EditorErrorCode, message: string, path = '') {
    super('editor', code, message, { name: basename(path) });
  }
}
