import { Buffer } from 'buffer';

import type { DebugKey } from '../signing/DebugKeystore';
import { type BuildOptions, DEFAULT_ENTRY_FILE, splitDartDefine } from './BuildOptions';

const SECRET_NAME_PATTERN = /key|secret|token|passw|credential|auth|dsn/i;
const NON_SECRET_VALUE_PATTERN = /^(?:true|false|.{0,3})$/i;

/** The arguments that reflect the user's choices. */
export function getBuildArgs({ format, mode, flavor, entryFile, dartDefines }: BuildOptions): string[] {
  return [
    ...['build', format === 'apk' ? 'apk' : 'appbundle', `--${mode}`],
    ...(flavor === null ? [] : ['--flavor', flavor]),
    ...(entryFile === DEFAULT_ENTRY_FILE ? [] : ['--target', entryFile]),
    ...dartDefines.map((dartDefine) => `--dart-define=${dartDefine}`),
    // The payload has the compiler for arm64 only, and no font subsetter.
    ...['--target-platform', 'android-arm64', '--no-tree-shake-icons'],
  ];
}

/** These override the project's signingConfig. Only the debug key may go here: argv is not private. */
export function getDebugSigningArgs({ keystorePath, alias, password }: DebugKey): string[] {
  const properties = {
    'store.file': keystorePath,
    'store.password': password,
    'key.alias': alias,
    'key.password': password,
  };
  return Object.entries(properties).flatMap(([name, value]) => [
    '-P',
    `android.injected.signing.${name}=${value}`,
  ]);
}

/** For the log and prompts, without the values of the defines. */
export function formatBuildCommand(options: BuildOptions): string {
  const dartDefines = options.dartDefines.map((dartDefine) => `${splitDartDefine(dartDefine).name}=****`);
  return `flutter ${getBuildArgs({ ...options, dartDefines }).join(' ')}`;
}

/** The values of defines whose names suggest a secret, also in the Base64 form that flutter passes to Gradle. */
export function listDefineSecrets(dartDefines: string[]): string[] {
  return dartDefines.flatMap((dartDefine) => {
    const { name, value } = splitDartDefine(dartDefine);
    const isSecret = SECRET_NAME_PATTERN.test(name) && !NON_SECRET_VALUE_PATTERN.test(value);
    return isSecret ? [value, Buffer.from(dartDefine).toString('base64')] : [];
  });
}
