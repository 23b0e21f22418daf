import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { KeyRequest } from '../keyRequest';

export const KEY_REQUEST: KeyRequest = {
  alias: 'upload',
  password: 'pa$$ \\"word\'',
  validYears: 25,
  certCN: 'Demo Developer',
};

export const JKS_PASSWORDS = { storePassword: 'store-password', keyPassword: 'key-password' };

export async function runKeytool(args: string[]): Promise<string> {
  return (await promisify(execFile)('keytool', ['-J-Duser.language=en', ...args])).stdout;
}

/** A JKS file as Android Studio once wrote it: one key for each alias, and a separate key password. */
export async function createJksFile(directory: string, aliases: string[], extraArgs: string[] = []) {
  const keystorePath = join(directory, 'legacy keys.jks');
  for (const alias of aliases) {
    await runKeytool([
      ...['-genkeypair', '-keyalg', 'EC', '-storetype', 'JKS', '-keystore', keystorePath, '-alias', alias],
      ...['-storepass', JKS_PASSWORDS.storePassword, '-keypass', JKS_PASSWORDS.keyPassword],
      ...['-dname', `CN=${alias} owner, O=Example, C=JP`, ...extraArgs],
    ]);
  }
  return keystorePath;
}
