import { AppError, type ErrorParameters } from '../core/AppError';

export type GitErrorCode =
  | 'commandFailed'
  | 'notRepository'
  | 'repositoryLocked'
  | 'identityMissing'
  | 'nothingToCommit'
  | 'commitNotFound'
  | 'uncommittedChanges'
  | 'operationInProgress'
  | 'unrelatedHistories'
  | 'branchExists'
  | 'branchNotMerged'
  | 'remoteExists'
  | 'detachedHead'
  | 'noCommits'
  | 'noRemoteBranch'
  | 'transferInProgress'
  | 'pushRejected'
  | 'pushDeclined'
  | 'accessDenied'
  | 'repositoryNotFound'
  | 'certificateInvalid'
  | 'noFlutterApp';

export class GitError extends AppError<GitErrorCode> {
  constructor(code: GitErrorCode, message: string, parameters?: ErrorParameters) {
    super('git', code, message, parameters);
  }
}

export function isGitError(error: unknown, code: GitErrorCode): error is GitError {
  return error instanceof GitError && error.code === code;
}
