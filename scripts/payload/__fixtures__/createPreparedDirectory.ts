import { randomBytes } from 'node:crypto';
import { linkSync, mkdirSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  deviceRootDirectory,
  flutterEngineHash,
  payloadDirectories,
} from '../../../src/platform/payloadLayout';
import {
  requiredDirectories,
  requiredExecutables,
  requiredFiles,
  requiredNonEmptyDirectories,
  versionSources,
} from '../validatePreparedDirectory';

const versionFiles = {
  [versionSources.flutterVersionFile]: JSON.stringify({
    frameworkVersion: '3.44.1',
    dartSdkVersion: '3.12.1',
    engineRevision: flutterEngineHash,
  }),
  [versionSources.jdkReleaseFile]: 'IMPLEMENTOR="Termux"\nJAVA_VERSION="21.0.9"\n',
  [versionSources.dpkgStatusFile]: [
    'Package: git-lfs\nVersion: 3.7.0\n',
    'Package: git\nStatus: install ok installed\nVersion: 2.52.0\n',
    'Package: openssh\nVersion: 10.2p1\n',
  ].join('\n'),
  [`${versionSources.sdkPlatforms}/android-34/source.properties`]: '',
  [`${versionSources.sdkPlatforms}/android-36/source.properties`]: '',
  [`${versionSources.gradleDistributions}/gradle-9.1.0-all/hash/gradle-9.1.0-all.zip.ok`]: '',
  [`${versionSources.androidGradlePlugins}/8.11.1/gradle.pom`]: '',
  [`${versionSources.androidGradlePlugins}/9.0.1/gradle.pom`]: '',
  [`${versionSources.kotlinGradlePlugins}/2.3.20/plugin.pom`]: '',
  [`${versionSources.pubPackages}/meta-1.17.0/pubspec.yaml`]: 'name: meta\n',
};

/** Writes a small tree with the payload's layout and every kind of entry. It contains no real tool. */
export function createPreparedDirectory(directory: string): void {
  const resolvePath = (relativePath: string) => path.join(directory, relativePath);
  const writeFixtureFile = (relativePath: string, content: string | Buffer, mode = 0o644) => {
    mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
    writeFileSync(resolvePath(relativePath), content, { mode });
  };

  for (const file of requiredExecutables)
    writeFixtureFile(file, `#!${deviceRootDirectory}/usr/bin/sh\n`, 0o755);
  for (const file of requiredFiles) writeFixtureFile(file, file);
  for (const [file, content] of Object.entries(versionFiles)) writeFixtureFile(file, content);
  for (const name of requiredDirectories) mkdirSync(resolvePath(name), { recursive: true });
  for (const name of requiredNonEmptyDirectories) writeFixtureFile(`${name}/.placeholder`, '');

  const { prefix, flutter } = payloadDirectories;
  writeFixtureFile(`${flutter}/incompressible.bin`, randomBytes(300_000));
  writeFixtureFile(`${prefix}/share/${'長い名前 '.repeat(12)}/${'long-'.repeat(40)}.txt`, '日本語', 0o600);
  utimesSync(resolvePath(versionSources.jdkReleaseFile), 1_600_000_000, 1_600_000_000);
  symlinkSync('bash', resolvePath(`${prefix}/bin/relative-link`));
  symlinkSync(`${deviceRootDirectory}/${flutter}/bin/flutter`, resolvePath(`${prefix}/bin/absolute-link`));
  symlinkSync('share', resolvePath(`${prefix}/directory-link`));
  linkSync(resolvePath(`${prefix}/bin/git`), resolvePath(`${prefix}/bin/git-hard-link`));
}
