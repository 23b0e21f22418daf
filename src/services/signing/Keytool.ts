import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dirname } from 'pathe';

import type { ProcessRunner } from '../process/ProcessRunner';
import {
  createToolError,
  JVM_OUTPUT_ARGS,
  KEY_PASSWORD_VARIABLE,
  STORE_PASSWORD_VARIABLE,
  toPasswordEnvironment,
} from './javaTools';
import type { KeyRequest } from './keyRequest';
import { formatDistinguishedName, type KeystoreEntry, parseKeystoreListing } from './keytoolOutput';
import { SigningError, type SigningErrorCode } from './SigningError';
import type { KeyAccess, KeyPasswords } from './SigningKey';

const TIMEOUT_MS = 60_000;

// keytool prints its errors on stdout. The first pattern that matches gives the cause.
const FAILURE_PATTERNS: [RegExp, SigningErrorCode][] = [
  [/password was incorrect|Integrity check failed|Password is not ASCII/, 'wrongStorePassword'],
  [/UnrecoverableKeyException/, 'wrongKeyPassword'],
  [/keystore format|exists, but is empty|EOFException|DerInputStream|toDerInputStream/, 'notAKeystore'],
];

/** The keystore commands of the JDK's keytool. Each rejects with a `SigningError`. */
export class Keytool {
  constructor(private readonly processes: ProcessRunner) {}

  async generateKeystore(keystorePath: string, request: KeyRequest): Promise<void> {
    const now = new Date();
    const validDays = differenceInCalendarDays(addYears(now, request.validYears), now);
    await this.runOnKeystore(keystorePath, toSinglePassword(request.password), [
      ...['-genkeypair', '-keyalg', 'RSA', '-keysize', '2048', '-storetype', 'PKCS12'],
      ...['-validity', String(validDays), '-alias', request.alias],
      ...['-dname', formatDistinguishedName(request.certCN)],
    ]);
  }

  /** The entries that hold a private key. There is at least one. */
  async listEntries(
    keystorePath: string,
    storePassword: string,
  ): Promise<[KeystoreEntry, ...KeystoreEntry[]]> {
    const output = await this.runOnKeystore(keystorePath, toSinglePassword(storePassword), ['-list', '-v']);
    const [firstEntry, ...otherEntries] = parseKeystoreListing(output);
    if (!firstEntry) throw new SigningError('noPrivateKey', `${keystorePath} has no PrivateKeyEntry`);
    return [firstEntry, ...otherEntries];
  }

  /** Signs a certificate request, which needs both passwords and changes nothing. */
  async verifyPasswords(access: KeyAccess): Promise<void> {
    await this.runOnKeystore(access.keystorePath, access, [
      ...['-certreq', '-alias', access.alias, '-keypass:env', KEY_PASSWORD_VARIABLE],
      // The JKS type also loads PKCS12 files, and unlike the PKCS12 type it does not ignore -keypass.
      ...['-storetype', 'JKS'],
    ]);
  }

  private async runOnKeystore(keystorePath: string, passwords: KeyPasswords, args: string[]) {
    const keystoreArgs = ['-keystore', keystorePath, '-storepass:env', STORE_PASSWORD_VARIABLE];
    const result = await this.processes.runCommand({
      tool: 'keytool',
      args: [...JVM_OUTPUT_ARGS, ...args, ...keystoreArgs],
      workingDirectory: dirname(keystorePath),
      environment: toPasswordEnvironment(passwords),
      timeoutMs: TIMEOUT_MS,
    });
    if (result.exitCode === 0) return result.stdout;

    const code = FAILURE_PATTERNS.find(([pattern]) => pattern.test(result.stdout))?.[1];
    if (code) throw new SigningError(code, `keytool rejected ${keystorePath}: ${code}`);
    throw createToolError('keytool', result, [passwords.storePassword, passwords.keyPassword]);
  }
}

export function toSinglePassword(password: string): KeyPasswords {
  return { storePassword: password, keyPassword: password };
}
