import { AppError, type ErrorParameters } from '../core/AppError';
import type { HostKey } from './Credential';

export type CredentialErrorCode =
  | 'notFound'
  | 'duplicateToken'
  | 'duplicateKey'
  | 'invalidPrivateKey'
  | 'publicKeyGiven'
  | 'wrongPassphrase'
  | 'keyToolFailed'
  | 'tokenMissing'
  | 'tokenRejected'
  | 'sshKeyRejected'
  | 'unknownHost'
  | 'hostKeyChanged'
  | 'hostUnreachable';

export class CredentialError extends AppError<CredentialErrorCode> {
  constructor(code: CredentialErrorCode, message: string, parameters?: ErrorParameters) {
    super('credentials', code, message, parameters);
  }
}

/** Pass `hostKey` to `KnownHosts.trustHost` once the user has accepted it, then try again. */
export class UnknownHostError extends CredentialError {
  constructor(readonly hostKey: HostKey) {
    super('unknownHost', `known_hosts has no key for ${hostKey.host}`, { ...hostKey });
  }
}
