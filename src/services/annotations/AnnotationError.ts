import { AppError, type ErrorParameters } from '../core/AppError';

export type AnnotationErrorCode = 'tooManyMarks' | 'previewHidden';

export class AnnotationError extends AppError<AnnotationErrorCode> {
  constructor(code: AnnotationErrorCode, message: string, parameters?: ErrorParameters) {
    super('annotate', code, message, parameters);
  }
}
