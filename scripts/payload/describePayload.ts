import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ndkVersion, type PayloadManifest } from '../../src/platform/payloadLayout';
import { versionSources } from './validatePreparedDirectory';

const flutterVersionSchema = z.object({
  frameworkVersion: z.string(),
  dartSdkVersion: z.string(),
  engineRevision: z.string(),
});

type PayloadDescription = Pick<PayloadManifest, 'toolVersions' | 'bundledPackages' | 'flutterEngineHash'>;

/** Reads the versions from the tools' own files, so that the manifest cannot disagree with them. */
export function describePayload(preparedDirectory: string): PayloadDescription {
  const readText = (relativePath: string) => readFileSync(path.join(preparedDirectory, relativePath), 'utf8');
  const listNames = (relativePath: string) =>
    readdirSync(path.join(preparedDirectory, relativePath))
      .filter((name) => !name.startsWith('.'))
      .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }));

  const matchVersion = (text: string, pattern: RegExp, source: string) => {
    const version = pattern.exec(text)?.[1];
    if (version === undefined) throw new Error(`${source}: expected a match for ${String(pattern)}`);
    return version;
  };
  const readVersion = (file: string, pattern: RegExp) => matchVersion(readText(file), pattern, file);
  const findHighestVersion = (directory: string, pattern = /^(\d.*)$/m) =>
    matchVersion(listNames(directory).reverse().join('\n'), pattern, directory);
  const readPackageVersion = (packageName: string) =>
    readVersion(
      versionSources.dpkgStatusFile,
      new RegExp(`^Package: ${packageName}\\n(?:.+\\n)*?Version: (.+)$`, 'm'),
    );

  const flutter = flutterVersionSchema.parse(JSON.parse(readText(versionSources.flutterVersionFile)));
  return {
    flutterEngineHash: flutter.engineRevision,
    bundledPackages: listNames(versionSources.pubPackages),
    toolVersions: {
      flutter: flutter.frameworkVersion,
      dart: flutter.dartSdkVersion,
      jdk: readVersion(versionSources.jdkReleaseFile, /^JAVA_VERSION="(.+)"$/m),
      gradle: findHighestVersion(versionSources.gradleDistributions, /^gradle-(.+)-(?:all|bin)$/m),
      androidGradlePlugin: findHighestVersion(versionSources.androidGradlePlugins),
      kotlin: findHighestVersion(versionSources.kotlinGradlePlugins),
      compileSdks: listNames(versionSources.sdkPlatforms)
        .map((name) => Number(name.replace('android-', '')))
        .filter(Number.isInteger),
      ndk: ndkVersion,
      git: readPackageVersion('git'),
      openSsh: readPackageVersion('openssh'),
    },
  };
}
