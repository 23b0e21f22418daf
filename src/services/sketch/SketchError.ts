import { AppError, type ErrorParameters } from '../core/AppError';

export type SketchErrorCode = 'duplicateAppBar' | 'tooManyWidgets' | 'tooTall' | 'invalidName';

export class SketchError extends AppError<SketchErrorCode> {
  constructor(code: SketchErrorCode, message: string, parameters?: ErrorParameters) {
    super('sketch', code, message, parameters);
  }
}
