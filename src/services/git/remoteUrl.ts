import type { Credential } from '../credentials/Credential';
import { HOST_NAME_PATTERN } from '../credentials/credentialInputs';

const HTTPS_URL = new RegExp(`^https://(?:[^/\\s]*@)?(${HOST_NAME_PATTERN}(?::\\d+)?)(/\\S+)$`, 'i');
const SSH_URL = new RegExp(`^ssh://(?:\\w[\\w.-]*@)?(${HOST_NAME_PATTERN})(?::\\d+)?(/\\S+)$`, 'i');
/** `git@host:path`. A path that starts with `:` or `//` would make the host a transport's name. */
const SCP_ADDRESS = new RegExp(`^(?:\\w[\\w.-]*@)?(${HOST_NAME_PATTERN}):(?![-:]|//)(\\S+)$`, 'i');
const HTTP_USER_INFO = /^(https?:\/\/)([^/]*)@/i;

export interface RemoteLocation {
  credentialType: Credential['type'];
  /** In the form of a credential's `host`. */
  host: string;
  repositoryName: string;
}

/** Null for anything but an HTTPS or SSH address, such as a local path. */
export function parseRemoteUrl(url: string): RemoteLocation | null {
  const httpsMatch = HTTPS_URL.exec(url);
  const [, host, path] = httpsMatch ?? SSH_URL.exec(url) ?? SCP_ADDRESS.exec(url) ?? [];
  if (host === undefined || path === undefined) return null;
  return {
    credentialType: httpsMatch ? 'https_token' : 'ssh_key',
    host: host.toLowerCase().replace(/:443$/, ''),
    repositoryName: path.replace(/(\/?\.git)?\/*$/, '').replace(/^.*\//, ''),
  };
}

export function hasPassword(url: string): boolean {
  return HTTP_USER_INFO.exec(url)?.[2]?.includes(':') ?? false;
}

/** Some hosts take a token as the user name, so an HTTP address is stored and shown without either. */
export function removeUserInfo(url: string): string {
  return url.replace(HTTP_USER_INFO, '$1');
}

export function isCredentialFor(
  { type, host }: Credential,
  location: Pick<RemoteLocation, 'credentialType' | 'host'>,
): boolean {
  return type === location.credentialType && (host === '' || host === location.host);
}
