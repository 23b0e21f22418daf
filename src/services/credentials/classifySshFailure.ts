import { CredentialError, UnknownHostError } from './CredentialError';

const UNKNOWN_HOST =
  /^The authenticity of host '(\S+) [^]*?^(\S+) key fingerprint is:? (SHA256:[A-Za-z0-9+/]+)/m;
const CHANGED_HOST_KEY = /^Host key for (\S+) has changed/m;
const REJECTED_KEY = /@(\S+): Permission denied \(/;
const UNREACHABLE_HOST = /^ssh: (?:connect to host|Could not resolve hostname) ([^\s:]+)/m;

/** Reads the stderr of ssh, or of git over SSH. Null when it shows no connection or authentication failure. */
export function classifySshFailure(stderr: string): CredentialError | null {
  const [, host, keyType, fingerprint] = UNKNOWN_HOST.exec(stderr) ?? [];
  if (host && keyType && fingerprint) return new UnknownHostError({ host, keyType, fingerprint });

  for (const [code, pattern] of [
    ['hostKeyChanged', CHANGED_HOST_KEY],
    ['sshKeyRejected', REJECTED_KEY],
    ['hostUnreachable', UNREACHABLE_HOST],
  ] as const) {
    const [line, matchedHost] = pattern.exec(stderr) ?? [];
    if (matchedHost) return new CredentialError(code, `ssh failed: ${line ?? ''}`, { host: matchedHost });
  }
  return null;
}
