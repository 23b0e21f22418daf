import { AppError } from '../core/AppError';

export type HandoffErrorCode = 'artifactMissing' | 'noFileManager';

export class HandoffError extends AppError<HandoffErrorCode> {
  constructor(code: HandoffErrorCode, message: string) {
    super('handoff', code, message);
  }
}
