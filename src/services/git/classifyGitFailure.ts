import { PlatformError } from '@/platform/PlatformError';

import { classifySshFailure } from '../credentials/classifySshFailure';
import { CredentialError, type CredentialErrorCode } from '../credentials/CredentialError';
import type { CommandResult } from '../process/ProcessRunner';
import { maskSecrets } from '../process/SecretMasker';
import { GitError, type GitErrorCode } from './GitError';
import { PROGRESS_LINE } from './parseProgress';

const MAX_DETAIL_LINE_COUNT = 8;
const MAX_DETAIL_LENGTH = 600;
const HTTPS_HOST = /^fatal: .*?'https:\/\/(?:[^/']*@)?([^/']+)/m;
const LOCK_FILE = /Unable to create '(.+\.lock)': File exists/;

const CREDENTIAL_PATTERNS: [CredentialErrorCode, RegExp][] = [
  ['tokenMissing', /could not read (Username|Password) for 'https:/],
  ['tokenRejected', /Authentication failed for 'https:/],
  [
    'hostUnreachable',
    /Could not resolve host|Failed to connect|Operation too slow|Connection (reset|timed out)/,
  ],
];

const GIT_PATTERNS: [GitErrorCode, RegExp][] = [
  ['notRepository', /^fatal: not a git repository/m],
  ['identityMissing', /Please tell me who you are/],
  ['nothingToCommit', /^(nothing to commit|nothing added to commit|no changes added to commit)/m],
  ['uncommittedChanges', /would be (overwritten|removed) by (checkout|merge)|not uptodate\. Cannot merge/],
  [
    'operationInProgress',
    /cannot switch branch while|have unmerged files|not concluded your merge|resolve your current index/,
  ],
  ['unrelatedHistories', /refusing to merge unrelated histories/],
  ['branchExists', /a branch named '.+' already exists/i],
  ['branchNotMerged', /is not fully merged/],
  ['remoteExists', /remote .+ already exists/],
  ['pushRejected', /^ ! \[rejected\]/m],
  ['pushDeclined', /^ ! \[remote rejected\]/m],
  [
    'accessDenied',
    /returned error: 403|Permission to .+ denied|not allowed to (push|upload)|marked as read only/,
  ],
  [
    'repositoryNotFound',
    /repository (.+ )?not found|does not appear to be a git repository|could not be found/i,
  ],
  ['certificateInvalid', /SSL certificate|certificate verification failed|certificate subject name/],
];

interface TransferContext {
  /** The remote's host, for a message in which Git names none. */
  host: string;
  secrets: string[];
}

/** Turns a failed git command into the error that tells the user what to do next. */
export function classifyGitFailure(
  { exitCode, stdout, stderr }: CommandResult,
  transfer: TransferContext = { host: '', secrets: [] },
): Error {
  const output = `${stdout}\n${stderr}`;
  const detail = extractDetail(maskSecrets(output, transfer.secrets));
  const message = `git exited with code ${exitCode}: ${detail}`;
  const host = HTTPS_HOST.exec(output)?.[1] ?? transfer.host;

  if (/^(fatal|error): .*No space left on device/m.test(output))
    return new PlatformError('diskFull', message);
  const [, lockPath] = LOCK_FILE.exec(output) ?? [];
  if (lockPath) return new GitError('repositoryLocked', message, { lockPath });
  const sshError = classifySshFailure(stderr);
  if (sshError) return sshError;

  const credentialCode = CREDENTIAL_PATTERNS.find(([, pattern]) => pattern.test(output))?.[0];
  if (credentialCode) return new CredentialError(credentialCode, message, { host });
  const gitCode = GIT_PATTERNS.find(([, pattern]) => pattern.test(output))?.[0];
  return new GitError(gitCode ?? 'commandFailed', message, { host, detail });
}

function extractDetail(output: string): string {
  return output
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '' && !line.startsWith('hint:') && !PROGRESS_LINE.test(line))
    .slice(-MAX_DETAIL_LINE_COUNT)
    .join('\n')
    .slice(-MAX_DETAIL_LENGTH);
}
