import { CredentialError } from './CredentialError';

const PEM_BLOCK = /-----BEGIN ([A-Z ]*PRIVATE KEY)-----[\s\S]+?-----END \1-----/;
const PUBLIC_KEY = /^\s*(ssh-|ecdsa-|sk-|-+ ?BEGIN [A-Z0-9 ]*PUBLIC KEY)/;
/** Base64 of the start of an OpenSSH key whose cipher is "none". */
const UNENCRYPTED_OPENSSH_PREFIX = 'b3BlbnNzaC1rZXktdjEAAAAABG5vbmU';

/** Returns the key's PEM block as OpenSSH requires it: unindented, with LF endings and a final one. */
export function extractPrivateKey(text: string): string {
  const [block] = PEM_BLOCK.exec(text) ?? [];
  if (block === undefined) {
    const code = PUBLIC_KEY.test(text) ? 'publicKeyGiven' : 'invalidPrivateKey';
    throw new CredentialError(code, 'privateKey contains no PEM private key block');
  }
  const lines = block.split('\n').map((line) => line.trim());
  return `${lines.join('\n')}\n`;
}

export function isEncryptedKey(text: string): boolean {
  const [, openSshBody] = /BEGIN OPENSSH PRIVATE KEY-----\s*(\S+)/.exec(text) ?? [];
  if (openSshBody !== undefined) return !openSshBody.startsWith(UNENCRYPTED_OPENSSH_PREFIX);
  return /BEGIN ENCRYPTED PRIVATE KEY|Proc-Type: 4,ENCRYPTED/.test(text);
}
