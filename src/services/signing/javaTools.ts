import { PlatformError } from '@/platform/PlatformError';

import type { CommandResult } from '../process/ProcessRunner';
import { maskSecrets } from '../process/SecretMasker';
import { SigningError } from './SigningError';
import type { KeyPasswords } from './SigningKey';

export const STORE_PASSWORD_VARIABLE = 'PIPIT_STORE_PASSWORD';
export const KEY_PASSWORD_VARIABLE = 'PIPIT_KEY_PASSWORD';

/** The parsers expect English, UTF-8 and UTC whatever the device's settings are. */
export const JVM_OUTPUT_ARGS = [
  '-J-Duser.language=en',
  '-J-Duser.country=US',
  '-J-Duser.timezone=UTC',
  '-J-Dfile.encoding=UTF-8',
  '-J-Dstdout.encoding=UTF-8',
];

/** Passwords reach a tool only through these variables, because any process can read another's argv. */
export function toPasswordEnvironment({ storePassword, keyPassword }: KeyPasswords): Record<string, string> {
  return { [STORE_PASSWORD_VARIABLE]: storePassword, [KEY_PASSWORD_VARIABLE]: keyPassword };
}

/** The error for a non-zero exit code that has no more specific cause. */
export function createToolError(tool: string, result: CommandResult, secrets: string[]): Error {
  const output = `${result.stdout}\n${result.stderr}`.trim();
  if (output.includes('No space left on device')) {
    return new PlatformError('diskFull', `${tool} ran out of disk space`);
  }
  const detail = maskSecrets(output.split('\n', 1).join(''), secrets);
  return new SigningError('toolFailed', `${tool} exited with code ${result.exitCode}: ${detail}`, {
    tool,
    detail,
  });
}
