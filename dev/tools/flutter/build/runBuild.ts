import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { parsePubspec } from '@/services/pubspec/pubspec';

import type { DeviceConditions } from '../../../device/conditions';
import { assertInProject, getEnvironmentVariable, parseFlags, ToolExit } from '../commandLine';
import { runPub } from '../pub';
import { type ArtifactShape, createArtifact } from './createArtifact';
import { readAppScript, runGradleTask } from './runGradleTask';

type Variant = Pick<ArtifactShape, 'format' | 'mode'> & { flavor: string | undefined };

const BUILD_FLAGS = {
  debug: { type: 'boolean' },
  profile: { type: 'boolean' },
  release: { type: 'boolean' },
  flavor: { type: 'string' },
  target: { type: 'string', short: 't', default: 'lib/main.dart' },
  'target-platform': { type: 'string' },
  'dart-define': { type: 'string', multiple: true },
  'android-project-arg': { type: 'string', short: 'P', multiple: true },
  'android-gradle-daemon': { type: 'boolean' },
  'tree-shake-icons': { type: 'boolean' },
  pub: { type: 'boolean', default: true },
} as const;

/**
 * `flutter build apk|appbundle`. Besides the failures in gradleFailures.ts, `buildFailure` can name a
 * defective result with exit code 0: `noBuiltLine`, `staleOutput`, `noManifest` or `unsigned`.
 */
export async function runBuild(format: Variant['format'], args: string[]): Promise<number> {
  process.on('SIGTERM', () => process.exit(0));
  const { values } = parseFlags(args, BUILD_FLAGS);
  assertInProject();
  if (!existsSync(values.target)) throw new ToolExit(`Target file "${values.target}" not found.`);
  const conditionsJson = readFileSync(getEnvironmentVariable('PIPIT_CONDITIONS_PATH'), 'utf8');
  const conditions = JSON.parse(conditionsJson) as DeviceConditions;
  const { buildFailure } = conditions;
  if (values.pub) runPub(['get', '--offline']);

  const pubspec = parsePubspec(readFileSync('pubspec.yaml', 'utf8'));
  const mode = values.debug ? 'debug' : values.profile ? 'profile' : 'release';
  const variant: Variant = { format, mode, flavor: values.flavor ?? pubspec.defaultFlavor ?? undefined };
  const variantName = capitalize(variant.flavor ?? '') + capitalize(mode);
  const name = (format === 'apk' ? 'assemble' : 'bundle') + variantName;
  await runGradleTask({ name, variantName, flavor: variant.flavor }, conditions);
  if (buildFailure === 'noBuiltLine') return 0;

  const outputPath = getOutputPath(variant);
  const dartBytes = 3_900_000 + 100 * statSync(values.target).size;
  const hasManifest = buildFailure !== 'noManifest';
  writeOutput(outputPath, createArtifact({ ...variant, dartBytes, assetBytes: 1_640_000, hasManifest }));
  if (format === 'apk') writeOutputMetadata(variant, pubspec);
  if (buildFailure !== 'unsigned') signWithInjectedKey(outputPath, values['android-project-arg'] ?? []);
  if (buildFailure === 'staleOutput') utimesSync(outputPath, 0, 0);
  const size = mode === 'debug' ? '' : ` (${(statSync(outputPath).size / 1e6).toFixed(1)}MB)`;
  console.log(`✓ Built ${outputPath}${size}`);
  return 0;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getOutputPath({ format, mode, flavor }: Variant): string {
  const fileName = `${['app', flavor, mode].filter(Boolean).join('-')}.${format}`;
  if (format === 'apk') return `build/app/outputs/flutter-apk/${fileName.toLowerCase()}`;
  return `build/app/outputs/bundle/${flavor ? flavor + capitalize(mode) : mode}/${fileName}`;
}

function writeOutput(path: string, content: string | Uint8Array): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function writeOutputMetadata(
  { mode, flavor }: Variant,
  version: { versionName: string; versionCode: number },
) {
  const fixedVersionCode = /versionCode = (\d+)/.exec(readAppScript())?.[1];
  const versionCode = Number(fixedVersionCode ?? version.versionCode);
  const elements = [{ type: 'SINGLE', versionCode, versionName: version.versionName }];
  const path = join('build/app/outputs/apk', flavor ?? '', mode, 'output-metadata.json');
  writeOutput(path, JSON.stringify({ version: 3, elements }));
}

/** Like the Android Gradle Plugin, this ignores the injected key unless all four properties are present. */
function signWithInjectedKey(outputPath: string, projectArgs: string[]): void {
  const [keystorePath, storePassword, alias, keyPassword] = [
    'store.file',
    'store.password',
    'key.alias',
    'key.password',
  ].map((name) => {
    const prefix = `android.injected.signing.${name}=`;
    return projectArgs.find((arg) => arg.startsWith(prefix))?.slice(prefix.length);
  });
  if (!keystorePath || !storePassword || !alias || !keyPassword) return;
  const keyArgs = ['-keystore', keystorePath, '-storepass', storePassword, '-keypass', keyPassword];
  const args = ['-J-XX:TieredStopAtLevel=1', ...keyArgs, '-sigfile', alias.slice(0, 8), outputPath, alias];
  const { status, stdout } = spawnSync('jarsigner', args, { encoding: 'utf8' });
  if (status !== 0) throw new ToolExit(`com.android.ide.common.signing.KeytoolException: ${stdout}`);
}
