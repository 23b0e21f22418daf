import { AppError, type ErrorParameters } from '../core/AppError';

export type ProjectErrorCode =
  | 'notFound'
  | 'notTrusted'
  | 'nameTaken'
  | 'invalidName'
  | 'creationFailed'
  | 'noPubspec'
  | 'invalidFileName'
  | 'fileExists'
  | 'moveIntoItself';

export class ProjectError extends AppError<ProjectErrorCode> {
  constructor(code: ProjectErrorCode, message: string, parameters?: ErrorParameters) {
    super('projects', code, message, parameters);
  }
}
