// A stand-in for apksigner. It writes a real JAR signature with the JDK's tools, and no APK Signing Block.
import { spawnSync } from 'node:child_process';
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { unzipSync, zipSync } from 'fflate';

const ENGLISH_ARGS = ['-J-Duser.language=en', '-J-Duser.country=US'];
const SIGNATURE_ENTRY = /^META-INF\/(MANIFEST\.MF|[^/]+\.(SF|RSA|DSA|EC))$/;
const FAILURE_EXIT_CODE = 1;
const SIGNER_FAILURE_EXIT_CODE = 2;

function signApk(args: string[]): number {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ks: { type: 'string' },
      'ks-key-alias': { type: 'string' },
      'ks-pass': { type: 'string' },
      'key-pass': { type: 'string' },
      'v4-signing-enabled': { type: 'string' },
    },
  });
  const apkPath = requireValue(positionals[0], 'input APK');
  const jarsignerArgs = [
    ...[...ENGLISH_ARGS, '-keystore', requireValue(values.ks, '--ks')],
    ...['-storepass:env', getVariableName(values['ks-pass'], '--ks-pass')],
    ...['-keypass:env', getVariableName(values['key-pass'], '--key-pass')],
  ];
  const alias = requireValue(values['ks-key-alias'], '--ks-key-alias');

  // Like apksigner, it replaces the existing signers, and leaves the input alone when signing fails.
  const unsignedPath = `${apkPath}.unsigned`;
  const entries = unzipSync(readFileSync(apkPath), { filter: ({ name }) => !SIGNATURE_ENTRY.test(name) });
  writeFileSync(unsignedPath, zipSync(entries, { level: 0 }));
  const result = spawnSync('jarsigner', [...jarsignerArgs, unsignedPath, alias], { encoding: 'utf8' });
  if (result.status !== 0) {
    rmSync(unsignedPath);
    console.error(`Failed to load signer "signer #1"\n${result.stdout.trim()}`);
    return SIGNER_FAILURE_EXIT_CODE;
  }
  renameSync(unsignedPath, apkPath);
  return 0;
}

function verifyApk(args: string[]): number {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'print-certs': { type: 'boolean' } },
  });
  const keytoolArgs = [...ENGLISH_ARGS, '-printcert', '-jarfile', requireValue(positionals[0], 'APK')];
  const { status, stdout } = spawnSync('keytool', keytoolArgs, { encoding: 'utf8' });
  const signerBlocks = stdout.split(/^Signer #\d+:$/m).slice(1);
  if (status !== 0 || signerBlocks.length === 0) {
    console.error(`DOES NOT VERIFY\nERROR: ${stdout.trim()}`);
    return FAILURE_EXIT_CODE;
  }
  if (values['print-certs']) signerBlocks.forEach(printCertificate);
  return 0;
}

function printCertificate(keytoolBlock: string, signerIndex: number): void {
  const readValue = (label: string) => new RegExp(`^\\s*${label}: (.*)$`, 'm').exec(keytoolBlock)?.[1] ?? '';
  const readDigest = (label: string) => readValue(label).replaceAll(':', '').toLowerCase();
  const prefix = `Signer #${signerIndex + 1} certificate`;
  console.log(`${prefix} DN: ${readValue('Owner')}`);
  console.log(`${prefix} SHA-256 digest: ${readDigest('SHA256')}`);
  console.log(`${prefix} SHA-1 digest: ${readDigest('SHA1')}`);
}

function requireValue(value: string | undefined, name: string): string {
  if (value === undefined) throw new Error(`Missing ${name}`);
  return value;
}

function getVariableName(passwordSource: string | undefined, flag: string): string {
  if (!passwordSource?.startsWith('env:')) throw new Error(`The stand-in supports only ${flag} env:<name>`);
  return passwordSource.slice('env:'.length);
}

function runCommand([command, ...args]: string[]): number {
  if (command === 'sign') return signApk(args);
  if (command === 'verify') return verifyApk(args);
  if (command !== 'version' && command !== '--version') {
    throw new Error(`Unsupported command: ${String(command)}. See --help for supported commands`);
  }
  console.log('0.9');
  return 0;
}

try {
  process.exitCode = runCommand(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = FAILURE_EXIT_CODE;
}
