import { dirname } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';
import type { ToolName } from '@/platform/toolchain';

import { listZipEntries } from '../build/artifactContents';
import type { ProcessRunner } from '../process/ProcessRunner';
import { maskSecrets } from '../process/SecretMasker';
import {
  createToolError,
  JVM_OUTPUT_ARGS,
  KEY_PASSWORD_VARIABLE,
  STORE_PASSWORD_VARIABLE,
  toPasswordEnvironment,
} from './javaTools';
import { parseJarSigners } from './keytoolOutput';
import type { KeyAccess } from './SigningKey';

const TIMEOUT_MS = 10 * 60_000;
const DEFAULT_SIGNATURE_NAME = 'CERT';

export type ArtifactFormat = 'apk' | 'aab';

export interface SignOptions {
  signal?: AbortSignal;
  /** Receives the tool's output with the passwords masked. */
  onOutput?: (text: string) => void;
}

/** Signs and verifies an APK with apksigner, and an app bundle with the JDK's tools. */
export class ArtifactSigner {
  constructor(
    private readonly processes: ProcessRunner,
    private readonly fileSystem: FileSystem,
  ) {}

  async signArtifact(path: string, format: ArtifactFormat, access: KeyAccess, options: SignOptions) {
    const { tool, args } =
      format === 'apk'
        ? getApkSignCommand(path, access)
        : getBundleSignCommand(path, access, await this.findSignatureName(path));
    const result = await this.processes.runCommand({
      tool,
      args,
      workingDirectory: dirname(path),
      environment: toPasswordEnvironment(access),
      timeoutMs: TIMEOUT_MS,
      signal: options.signal,
    });
    const secrets = [access.storePassword, access.keyPassword];
    const output = result.stdout + result.stderr;
    if (output !== '') options.onOutput?.(maskSecrets(output, secrets));
    if (result.exitCode !== 0) throw createToolError(tool, result, secrets);
  }

  async listSigners(path: string, format: ArtifactFormat, signal?: AbortSignal): Promise<string[]> {
    // An APK for minSdk 24 or later has no JAR signature, so keytool cannot read it.
    const { tool, args }: Command =
      format === 'apk'
        ? { tool: 'apksigner', args: ['verify', '--print-certs', path] }
        : { tool: 'keytool', args: [...JVM_OUTPUT_ARGS, '-printcert', '-jarfile', path] };
    const result = await this.processes.runCommand({
      tool,
      args,
      workingDirectory: dirname(path),
      timeoutMs: TIMEOUT_MS,
      signal,
    });
    if (result.stderr.includes('DOES NOT VERIFY')) return [];
    if (result.exitCode !== 0) throw createToolError(tool, result, []);
    return format === 'apk' ? parseApkSigners(result.stdout) : parseJarSigners(result.stdout);
  }

  /** The `<name>` of the bundle's META-INF/<name>.SF, which depends on the Android Gradle plugin's version. */
  private async findSignatureName(path: string): Promise<string> {
    const entries = await listZipEntries(this.fileSystem, path, await this.fileSystem.getTotalSize(path));
    const names = entries.flatMap(({ name }) => /^META-INF\/([^/]+)\.SF$/.exec(name)?.[1] ?? []);
    return names[0] ?? DEFAULT_SIGNATURE_NAME;
  }
}

interface Command {
  tool: ToolName;
  args: string[];
}

function getApkSignCommand(path: string, { keystorePath, alias }: KeyAccess): Command {
  return {
    tool: 'apksigner',
    args: [
      ...['sign', '--ks', keystorePath, '--ks-key-alias', alias],
      ...['--ks-pass', `env:${STORE_PASSWORD_VARIABLE}`, '--key-pass', `env:${KEY_PASSWORD_VARIABLE}`],
      // Scheme v4 writes a second file beside the APK, which only adb reads.
      ...['--v4-signing-enabled', 'false', path],
    ],
  };
}

function getBundleSignCommand(
  path: string,
  { keystorePath, alias }: KeyAccess,
  signatureName: string,
): Command {
  return {
    tool: 'jarsigner',
    args: [
      ...[...JVM_OUTPUT_ARGS, '-keystore', keystorePath],
      ...['-storepass:env', STORE_PASSWORD_VARIABLE, '-keypass:env', KEY_PASSWORD_VARIABLE],
      // jarsigner adds a second signer unless -sigfile names the existing signature.
      ...['-sigfile', signatureName, path, alias],
    ],
  };
}

/** apksigner prints lowercase digests without colons, and may repeat a signer for each signature scheme. */
function parseApkSigners(output: string): string[] {
  const digests = output.match(/(?<=certificate SHA-256 digest: )[0-9a-f]{64}/g) ?? [];
  return [...new Set(digests)].map((digest) => digest.toUpperCase().replace(/..(?!$)/g, '$&:'));
}
