import { AppError, type ErrorParameters } from '../core/AppError';

export type AgentErrorCode = 'notificationsDenied' | 'portInUse' | 'invalidPort';

export class AgentError extends AppError<AgentErrorCode> {
  constructor(code: AgentErrorCode, message: string, parameters?: ErrorParameters) {
    super('agent', code, message, parameters);
  }
}
